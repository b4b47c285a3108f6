import {startPreviewServer} from '../../scripts/support/preview_server.mjs';

export default async function setUpPreview() {
  const server = await startPreviewServer();
  process.env.GALPI_PREVIEW_URL = server.url;
  return server.close;
}
