import {render, screen} from '@testing-library/react-native';
import Button from 'common/Button/Button';
import {guardLastTouch} from 'common/DoubleTapGuard/doubleTap';
import DoubleTapGuard from 'common/DoubleTapGuard/DoubleTapGuard';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {z} from 'zod';
import {fakeTheDateOnly} from './phone/clock';
import {sees, tap, type} from './tester';

afterEach(() => jest.useRealTimers());

test('a touch is taken only at the spot of a tap, just after the tap or what it brought up', async () => {
  fakeTheDateOnly(0);
  render(
    <DoubleTapGuard>
      <Button label="Complete" onPress={() => {}} />
    </DoubleTapGuard>,
  );
  const isTaken = (ms, pageX) => {
    jest.setSystemTime(ms);
    return screen.root.props.onStartShouldSetResponderCapture({
      nativeEvent: {pageX, pageY: 700},
    });
  };
  // Touches that press nothing, such as two dots of a signature.
  expect([isTaken(0, 100), isTaken(100, 100)]).toEqual([false, false]);
  await tap('Complete');
  expect(isTaken(250, 110)).toBe(true);
  jest.setSystemTime(1000);
  guardLastTouch();
  expect([isTaken(1399, 100), isTaken(1400, 100)]).toEqual([true, false]);
  await tap('Complete');
  expect(isTaken(1450, 148)).toBe(false);
});

describe('a refused Save says why', () => {
  const name = z.string().min(1, 'Fill this in');

  function open(schema) {
    const save = jest.fn();
    render(
      <FormSheet
        title="Contact"
        schema={schema}
        values={{name: '', site: {phone: 'none'}}}
        save={save}
        onClose={() => {}}>
        <FormField name="name" label="Name" />
      </FormSheet>,
    );
    return save;
  }

  test('at its field, or over the buttons if it has none', async () => {
    const phone = z.string().regex(/\d/, 'It has no digits');
    const save = open(z.object({name, site: z.object({phone})}));
    await tap('Save');
    await sees('Fill this in');
    expect(screen.queryByText('Not saved')).toBeNull();
    await type('Name', 'Dana');
    await tap('Save');
    await sees('Phone: It has no digits');
    expect(save).not.toHaveBeenCalled();
  });

  test('when the form is refused as a whole', async () => {
    open(z.object({}).refine(() => false, 'Give a name or a phone number'));
    await tap('Save');
    await sees('Give a name or a phone number');
  });

  test('when the check itself breaks', async () => {
    open(z.object({}).refine(() => Promise.reject(new Error('A broken rule'))));
    await tap('Save');
    await sees('A broken rule');
  });
});
