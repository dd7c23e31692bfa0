export * from './PhoneWallTimePicker.ios';
