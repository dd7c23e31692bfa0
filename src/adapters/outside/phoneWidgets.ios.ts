import { ExtensionStorage } from '@bacons/apple-targets';
import { File } from 'expo-file-system';
import type { WidgetFace } from '@/domain/inbox/widgetFace';
import type { Widgets } from '@/services/Widgets';
import { sharedFolder } from './sharedFolder';
import { shownFace } from './shownFace';

export function phoneWidgets(): Widgets {
  const { show, dropDrink } = shownFace(writeFace);

  return {
    system: 'ios',
    show,
    clear: () => {
      sharedFolder('widgets').delete();
      dropDrink();
      ExtensionStorage.reloadWidget();
    },
  };
}

function writeFace(face: WidgetFace): void {
  // A write that fails midway must not take the last face with it.
  const unfinished = new File(sharedFolder('widgets'), 'face.part');
  unfinished.write(JSON.stringify(face));
  unfinished.moveSync(new File(sharedFolder('widgets'), 'face.json'), { overwrite: true });
  ExtensionStorage.reloadWidget();
}
