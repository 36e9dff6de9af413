import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { onlyOn } from '@/testing/phone';
import { DateField } from './DateField';

const onChange = jest.fn();
const field = (value = null) => (
  <DateField label="Exam" min="2027-03-11" max="2030-03-10" {...{ value, onChange }} />
);
const open = () => fireEvent.press(screen.getByRole('button'));
const localTime = (text) => new Date(text).getTime();

const LIMITS = {
  minimumDate: localTime('2027-03-11T00:00'),
  maximumDate: localTime('2030-03-10T00:00'),
};

beforeEach(async () => {
  jest.clearAllMocks();
  await renderAsync(field());
});

test('the field shows its label until it has a date', async () => {
  expect(screen.getByRole('button', { name: 'Exam' })).toBeVisible();
  await screen.rerenderAsync(field('2027-06-01'));
  expect(screen.getByRole('button', { name: '1 Jun 2027' })).toBeVisible();
});

onlyOn('android', () => {
  const dialog = NativeModules.RNCDatePicker;
  let close;

  beforeEach(() => {
    dialog.open.mockReturnValue(new Promise((resolve) => (close = resolve)));
    open();
  });

  test("the system's dialog offers the allowed days, and gives the one chosen", async () => {
    expect(dialog.open).toHaveBeenCalledWith(expect.objectContaining(LIMITS));
    const timestamp = localTime('2027-06-01T00:00');
    await act(async () => close({ action: 'dateSetAction', timestamp }));
    expect(onChange.mock.calls).toEqual([['2027-06-01']]);
  });

  test('a cancelled dialog changes nothing, and opens again', async () => {
    await act(async () => close({ action: 'dismissedAction' }));
    await act(async () => open());
    expect(onChange).not.toHaveBeenCalled();
    expect(dialog.open).toHaveBeenCalledTimes(2);
  });

  // Opening a dialog that is already open sets it back to its first date.
  test('a redraw behind the dialog leaves the learner on the day they have reached', async () => {
    await screen.rerenderAsync(field());
    expect(dialog.open).toHaveBeenCalledTimes(1);
  });
});

onlyOn('ios', () => {
  const calendar = () => screen.UNSAFE_queryByType('RNDateTimePicker');
  const turnTo = (time) =>
    fireEvent(calendar(), 'change', { nativeEvent: { timestamp: localTime(time) } });

  beforeEach(() => void open());

  test('the calendar offers the allowed days, and gives the one chosen', () => {
    expect(calendar().props).toMatchObject(LIMITS);
    turnTo('2027-06-01T00:00');
    expect(onChange).toHaveBeenLastCalledWith('2027-06-01');
  });

  // Each turn of the wheel of months arrives as a change of date.
  test('the calendar stays open on the way to a month, until its button is pressed again', () => {
    turnTo('2027-06-11T00:00');
    expect(calendar()).not.toBeNull();
    open();
    expect(calendar()).toBeNull();
  });
});
