import { useNavigation } from '@react-navigation/native';
import { Children, type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { SectionLabel } from '../../../components/SectionLabel';
import { TimelineRow } from '../../../components/TimelineRow';
import { toSlotReference } from '../../../domain/slots';
import { type DueItem, URGENCIES } from '../../../domain/today';
import { useAppState } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { selectNotices } from '../selectNotices';
import { useDayEntries } from '../useDayEntries';
import { useTodayPlan } from '../useTodayPlan';
import { CardMenu, type MenuState } from './CardMenu';
import { CompactCard } from './CompactCard';
import { HeroCard } from './HeroCard';
import { NoPlanState } from './NoPlanState';
import { NoticeBanner } from './NoticeBanner';
import { VialWarnings } from './VialWarnings';

/** Only the first notice precedes the hero card, so that several cannot push it off the screen. */
export function TodayOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useTodayPlan();
  const [firstNotice, ...otherNotices] = useAppState(useShallow(selectNotices));
  const [menu, setMenu] = useState<MenuState | null>(null);
  const [heroItem, ...compactItems] = plan.dueItems;
  const settledEntries = useDayEntries(useToday()).filter(
    ({ status }) => status !== 'upcoming' && status !== 'overdue',
  );

  const getCardProps = (item: DueItem) => ({
    item,
    onOpenMenu: () => setMenu({ item, page: 'actions' }),
    // The form matches an early log itself, since it may be an extra one.
    onLog: () =>
      navigation.navigate('LogForm', {
        compoundId: item.compound.id,
        ...(item.urgency === 'overdue' && { slot: toSlotReference(item.slot) }),
      }),
  });

  return (
    <>
      {firstNotice && <NoticeBanner notice={firstNotice} />}
      {heroItem?.urgency === 'dueLater' && (
        <SectionLabel
          label={t(`today.section.${settledEntries.length ? 'nothingMoreDue' : 'nothingDue'}`)}
        />
      )}
      {heroItem && <HeroCard {...getCardProps(heroItem)} />}
      {otherNotices.map((notice) => (
        <NoticeBanner key={notice} notice={notice} />
      ))}
      {!heroItem && <NoPlanState plan={plan} />}
      {URGENCIES.map((urgency) => (
        <Section key={urgency} label={t(`today.section.${urgency}`)}>
          {compactItems
            .filter((item) => item.urgency === urgency)
            .map((item) => (
              <CompactCard key={item.schedule.id} {...getCardProps(item)} />
            ))}
        </Section>
      ))}
      <Section label={t('today.section.asNeeded')}>
        {plan.asNeededItems.map((item) => (
          <CompactCard
            key={item.compound.id}
            item={item}
            onLog={() => navigation.navigate('LogForm', { compoundId: item.compound.id })}
          />
        ))}
      </Section>
      <VialWarnings />
      <Section label={t('today.section.soFar')}>
        {settledEntries.map((entry) => (
          <TimelineRow key={entry.id} entry={entry} />
        ))}
      </Section>
      <CardMenu menu={menu} onChange={setMenu} />
    </>
  );
}

function Section({ label, children }: PropsWithChildren<{ label: string }>) {
  if (Children.count(children) === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      {children}
    </>
  );
}
