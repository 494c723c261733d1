import { fireEvent, screen, userEvent } from '@testing-library/react-native';

const ENTRY_NAME = /^.+, (Logged|Missed|Overdue|Skipped), \d\d:\d\d/;

export const openHistory = () => userEvent.press(screen.getByRole('tab', { name: 'History' }));

/** The accessible name of each entry that is mounted. */
export const listEntryNames = (): string[] =>
  screen.queryAllByLabelText(ENTRY_NAME).map((entry) => entry.props.accessibilityLabel);

/** Opens the confirmation through the accessibility action of the first entry named `name`. */
export function requestEntryDeletion(name: RegExp): void {
  fireEvent(screen.getAllByRole('button', { name })[0]!, 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}
