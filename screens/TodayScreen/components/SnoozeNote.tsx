import AlarmClock from 'lucide-react-native/icons/alarm-clock';

import { CardNote } from './CardNote';

export function SnoozeNote({ text }: { text: string | null | undefined }) {
  return text ? <CardNote icon={AlarmClock} text={text} /> : null;
}
