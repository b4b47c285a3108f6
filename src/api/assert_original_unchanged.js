import {AppError, ErrorCode} from '../utils/errors';

export async function assertOriginalUnchanged({fileSystem}, document) {
  const contentHash = await fileSystem.hashFile(document.originalPath);
  if (contentHash !== document.contentHash) {
    throw new AppError(
      ErrorCode.HASH_MISMATCH,
      `contentHash is ${contentHash}: expected ${document.contentHash}`,
    );
  }
}
