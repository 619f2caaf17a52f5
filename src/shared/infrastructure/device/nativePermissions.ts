import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { SystemPermissions } from '../../application/ports/SystemPermissions';

/** The gallery needs none: it is the system's own picker, which hands over only the chosen photo. */
export const nativePermissions: SystemPermissions = {
  async requestCamera() {
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    );
    if (status === RESULTS.UNAVAILABLE) {
      return 'unavailable';
    }
    return status === RESULTS.GRANTED ? 'granted' : 'refused';
  },
  openSettings: () => openSettings('application'),
};
