import { AppError } from '../../src/core';
import { getDeviceState } from './deviceState';

export function throwIfPermissionDenied(): void {
  if (getDeviceState().isPermissionDenied) {
    throw new AppError('permission_denied', 'deviceState.isPermissionDenied is true');
  }
}
