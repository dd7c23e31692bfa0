import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 700;

/** Whether a keyboard leaves a form only a few lines, so that it has to go without headings. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_HEIGHT;
}
