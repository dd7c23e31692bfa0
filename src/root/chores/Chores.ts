import { useExportSweep } from './useExportSweep';
import { useHealthSync } from './useHealthSync';
import { useInbox } from './useInbox';
import { usePhotoSweep } from './usePhotoSweep';
import { usePlaceLookups } from './usePlaceLookups';
import { useWidgetRefresh } from './useWidgetRefresh';

/** The work that goes on while the app is open, whatever screen it shows. */
export function Chores(): null {
  useInbox();
  useWidgetRefresh();
  usePlaceLookups();
  useHealthSync();
  usePhotoSweep();
  useExportSweep();
  return null;
}
