import { Platform } from 'react-native';
import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerSheet } from './IosPickerSheet';

export const NativePicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;
