import { TextInput } from 'react-native';

export const FAKE_PICKER_TEST_ID = 'fake-picker';

/** A date or time picker that confirms whatever is typed into it. */
export function FakePicker({ onConfirm, ...pickerProps }) {
  return <TextInput {...pickerProps} testID={FAKE_PICKER_TEST_ID} onChangeText={onConfirm} />;
}
