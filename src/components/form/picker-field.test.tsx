import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PickerField } from './picker-field';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'high', label: 'High' },
];

test('the platform’s picker reports the chosen value', async () => {
  const onChange = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <PaperProvider>
        <PickerField label="Priority" options={OPTIONS} value="low" onChange={onChange} />
      </PaperProvider>
    </SafeAreaProvider>,
  );
  await screen.findByText('Priority');
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Priority: Low' }));
  await screen.findAllByLabelText('Priority');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'high', 1);
  expect(onChange).toHaveBeenCalledWith('high');
});
