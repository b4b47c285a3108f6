import {flow, getEnv, types} from 'mobx-state-tree';
import DriveSession from '../../api/DriveSession';
import {getErrorCode} from '../../utils/errors';

/** The account and the network, and the DriveSession that they allow. */
export default types
  .model('DriveConnection', {})
  .volatile(() => ({
    isEnabled: false,
    isOnline: true,
    isSignedIn: true,
    providerName: null,
    session: null,
    // Of the consecutive listings that failed.
    errorCode: null,
    failureCount: 0,
  }))
  .actions(self => {
    const {cloudDrive} = getEnv(self);

    async function readDriveInfo() {
      return (await cloudDrive.isSignedIn()) ? cloudDrive.getDriveInfo() : null;
    }

    function applyDriveInfo(driveInfo) {
      self.isSignedIn = driveInfo !== null;
      self.providerName = driveInfo?.providerName ?? null;
      if (self.session && self.session.driveId !== driveInfo?.driveId) {
        self.closeSession();
      }
      if (driveInfo && self.isEnabled && self.isOnline) {
        self.session ??= new DriveSession(getEnv(self), driveInfo.driveId);
      }
    }

    return {
      /** Cancels the work in progress at its next step. */
      closeSession() {
        self.session?.close();
        self.session = null;
        self.errorCode = null;
        self.failureCount = 0;
      },

      setEnabled(isEnabled) {
        self.isEnabled = isEnabled;
        self.closeSession();
      },

      setOnline(isOnline) {
        self.isOnline = isOnline;
      },

      /**
       * Checks the account, then lists the drive. Resolves to the DriveSession
       * with that listing, or to null when sync cannot run now.
       */
      listDrive: flow(function* () {
        let session = null;
        try {
          applyDriveInfo(yield readDriveInfo());
          session = self.session;
          yield Promise.resolve(session?.refreshListing());
          self.errorCode = null;
          self.failureCount = 0;
          return session;
        } catch (error) {
          if (!session?.isClosed) {
            self.recordFailure(error);
          }
          return null;
        }
      }),

      recordFailure(error) {
        self.errorCode = getErrorCode(error);
        self.failureCount += 1;
      },
    };
  });
