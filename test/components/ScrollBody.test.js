import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import FormTextField from '../../src/components/fields/FormTextField.js';
import useValidatedForm from '../../src/components/fields/useValidatedForm.js';
import ScrollBody, { calculateScrollOffset } from '../../src/components/layout/ScrollBody.js';

test.each([
  ['a visible block stays', { top: 300, height: 80 }, 200],
  ['a block above scrolls to the top edge', { top: 100, height: 80 }, 84],
  ['a block below scrolls to the bottom edge', { top: 900, height: 80 }, 596],
  ['a block taller than the viewport shows its top', { top: 900, height: 700 }, 884],
])('%s', (_name, block, expected) => {
  expect(calculateScrollOffset(block, { offset: 200, height: 400 })).toBe(expected);
});

function NotesForm() {
  const form = useValidatedForm({ defaultValues: { notes: '' } });
  return (
    <ScrollBody>
      <FormTextField form={form} name="notes" label="Notes" />
    </ScrollBody>
  );
}

test('the focused field is revealed when the keyboard shrinks the viewport', () => {
  View.prototype.measureLayout.mockImplementation((_container, onSuccess) =>
    onSuccess(0, 500, 300, 80),
  );
  render(<NotesForm />);
  const resizeViewport = (height) =>
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
      nativeEvent: { layout: { height } },
    });

  resizeViewport(700);
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  resizeViewport(300);
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 296 }]]);
});
