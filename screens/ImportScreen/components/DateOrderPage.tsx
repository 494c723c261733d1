import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { IconHeading } from '../../../components/content/IconHeading';
import { Card } from '../../../components/layout/Card';
import { RadioRowGroup } from '../../../components/rows/RadioRowGroup';
import type { DateOrderQuestion } from '../../../domain/import/cells/dateOrder';
import { useFormatter } from '../../../hooks/useFormatter';
import { quoteText } from '../importText';
import type { QuestionProps } from '../useImportReview';
import { ReviewScreen } from './ReviewScreen';

type DateOrderPageProps = QuestionProps & { question: DateOrderQuestion };

export function DateOrderPage({ question, review, onAnswer, onBack }: DateOrderPageProps) {
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const [order, setOrder] = useState(review.choices.dateOrder);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const title = t('import.dateOrder.question', { text: quoteText(question.text, formatter) });

  async function submitAnswer() {
    setHasSubmitted(true);
    if (order && (await review.setDateOrder(order))) onAnswer();
  }

  return (
    <ReviewScreen
      review={review}
      onBack={onBack}
      action={{ label: t('routines.setup.continue'), onPress: submitAnswer }}
      error={hasSubmitted && !order ? t('import.dateOrder.unanswered') : null}
    >
      <Card>
        <IconHeading icon={Calendar} title={title} caption={t('import.dateOrder.note')} />
      </Card>
      <RadioRowGroup
        accessibilityLabel={title}
        options={question.answers.map((answer) => ({
          value: answer.order,
          label: formatDate(answer.date, 'full'),
          caption: t(`import.dateOrder.${answer.order}`),
        }))}
        value={order}
        onChange={setOrder}
      />
    </ReviewScreen>
  );
}
