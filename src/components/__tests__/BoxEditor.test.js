import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BoxEditor, MARGIN } from '../mark/BoxEditor';

function open(box) {
  const onChange = jest.fn();
  render(<BoxEditor box={box} size={{ width: 400, height: 200 }} onChange={onChange} />);
  return onChange;
}

test('a drag reports its box once, when the finger lifts', async () => {
  const onChange = open(null);
  const at = (x, y) => ({ x: MARGIN + x, y: MARGIN + y });
  fireGestureHandler(getByGestureTestId('box-drag'), [at(100, 50), at(150, 80), at(200, 90), at(300, 200)]);
  await waitFor(() =>
    expect(onChange.mock.calls).toEqual([[{ x: 0.25, y: 0.25, width: 0.5, height: 0.75 }]]),
  );
});

test('a screen reader moves one edge a step at a time', () => {
  const onChange = open({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 });
  const edge = screen.getByRole('adjustable', { name: 'Bottom edge', value: { text: '75% from the top' } });
  fireEvent(edge, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(onChange).toHaveBeenCalledWith({ x: 0.25, y: 0.25, width: 0.5, height: expect.closeTo(0.52) });
});
