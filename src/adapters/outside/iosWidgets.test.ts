import { ExtensionStorage } from '@bacons/apple-targets';
import { File, Paths } from 'expo-file-system';
import { widgetFaceIn } from '@/features/outside/readWidgetFace';
import { phoneWidgets } from './phoneWidgets.ios';

jest.mock('@bacons/apple-targets', () => ({ ExtensionStorage: { reloadWidget: jest.fn() } }));

const fileNamed = (name) => new File(Paths.document, 'widgets', name);
const writtenFace = () => JSON.parse(fileNamed('face.json').textSync());

let widgets;
beforeEach(() => {
  ExtensionStorage.reloadWidget.mockClear();
  widgets = phoneWidgets();
  widgets.show(widgetFaceIn('en', 'coffee'));
});

it('writes the latest face where the widgets read it', () => {
  widgets.show(widgetFaceIn('ko', '보리차'));

  expect(writtenFace()).toEqual(widgetFaceIn('ko', '보리차'));
});

it('asks for no redraw when nothing changed', () => {
  widgets.show(widgetFaceIn('en', 'coffee'));

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

it('keeps the buttons and drops the drink when cleared', () => {
  widgets.clear();

  expect(writtenFace()).toEqual(widgetFaceIn('en', null));
});

it('forgets the time of the last tap when cleared', () => {
  fileNamed('last-movement.json').write('794822400');
  widgets.clear();

  expect(fileNamed('last-movement.json').exists).toBe(false);
});
