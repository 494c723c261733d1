import { useNavigation } from '@react-navigation/native';
import { Children, type PropsWithChildren, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { AfterFirstFrame } from '../../../components/layout/AfterFirstFrame';
import { DeferredContent } from '../../../components/layout/DeferredContent';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { RowGroup } from '../../../components/rows/RowGroup';
import type { DueGroup } from '../../../domain/history/dueGroups';
import {
  COMING_URGENCIES,
  type CompoundSummary,
  type DueItem,
  PAST_URGENCIES,
} from '../../../domain/history/today';
import { useAppState } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { toLoggedRoutine } from '../logFormParams';
import { selectNotices } from '../selectNotices';
import { useCardText } from '../useCardText';
import { useDayEntries } from '../useDayEntries';
import { useTodayPlan } from '../useTodayPlan';
import { BackupReminder } from './BackupReminder';
import { CardMenu, type MenuState } from './CardMenu';
import { CompactCard } from './CompactCard';
import { DoneToday } from './DoneToday';
import { GroupCard } from './GroupCard';
import { HeroCard } from './HeroCard';
import { NoPlanState } from './NoPlanState';
import { NoticeBanner } from './NoticeBanner';
import { QuestionCard } from './QuestionCard';
import { StockWarnings } from './StockWarnings';
import { SummaryTiles } from './SummaryTiles';

/** Only the first notice precedes the hero card, so that several cannot push it off the screen. */
export function TodayOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useTodayPlan();
  const { formatPlannedTime, getHeroText, getGroupText, getCompactText } = useCardText();
  const [firstNotice, ...otherNotices] = useAppState(useShallow(selectNotices));
  const [menu, setMenu] = useState<MenuState | null>(null);
  const [heroGroup, ...otherGroups] = plan.dueGroups;
  const heroItem = heroGroup?.[0];
  const isAnythingDueToday = heroItem !== undefined && heroItem.urgency !== 'dueLater';
  const doneEntries = useDayEntries(useToday()).filter(
    ({ status }) => status !== 'upcoming' && status !== 'due' && status !== 'overdue',
  );
  const wasAnythingDue = doneEntries.some(({ status }) => status !== 'observed');

  const openMenu = useCallback((...group: DueGroup) => setMenu({ group, page: 'actions' }), []);
  const openLogForm = useCallback(
    (item: DueItem | CompoundSummary) =>
      navigation.navigate('LogForm', {
        ...toLoggedRoutine(item),
        siteId: item.nextSite?.id,
      }),
    [navigation],
  );
  const openGroupForm = useCallback(
    (group: DueGroup) => navigation.navigate('LogForm', { group: group.map(toLoggedRoutine) }),
    [navigation],
  );
  const cardCallbacks = { onLog: openLogForm, onOpenMenu: openMenu };

  function renderCard(item: DueItem | CompoundSummary) {
    const { compound, question } = item;
    if (question) {
      const timing = 'slot' in item ? formatPlannedTime(item) : null;
      return <QuestionCard key={compound.id} {...{ item, question, timing }} {...cardCallbacks} />;
    }
    if (item === heroItem) {
      return <HeroCard item={heroItem} text={getHeroText(heroItem)} {...cardCallbacks} />;
    }
    return (
      <CompactCard key={compound.id} item={item} text={getCompactText(item)} {...cardCallbacks} />
    );
  }

  function renderGroup(group: DueGroup) {
    if (group.length === 1) return renderCard(group[0]);
    return (
      <GroupCard
        key={group[0].compound.id}
        group={group}
        text={getGroupText(group)}
        isHero={group === heroGroup}
        onLogAll={openGroupForm}
        {...cardCallbacks}
      />
    );
  }

  const renderSection = (urgency: DueItem['urgency']) => (
    <Section key={urgency} label={t(`today.section.${urgency}`)}>
      {otherGroups.filter(([item]) => item.urgency === urgency).map(renderGroup)}
    </Section>
  );

  return (
    <>
      {firstNotice && <NoticeBanner notice={firstNotice} />}
      {!isAnythingDueToday && <DoneToday entries={doneEntries} />}
      {heroItem?.urgency === 'dueLater' && (
        <SectionLabel
          label={t(`today.section.${wasAnythingDue ? 'nothingMoreDue' : 'nothingDue'}`)}
        />
      )}
      {heroGroup && renderGroup(heroGroup)}
      {otherNotices.map((notice) => (
        <NoticeBanner key={notice} notice={notice} />
      ))}
      {!heroItem && <NoPlanState plan={plan} />}
      <DeferredContent>{PAST_URGENCIES.map(renderSection)}</DeferredContent>
      <AfterFirstFrame>{isAnythingDueToday && <DoneToday entries={doneEntries} />}</AfterFirstFrame>
      <DeferredContent>
        {COMING_URGENCIES.map(renderSection)}
        <Section label={t('today.section.asNeeded')}>{plan.asNeededItems.map(renderCard)}</Section>
        <StockWarnings />
        <SummaryTiles compoundId={plan.onlyCompoundId} />
        <BackupReminder />
      </DeferredContent>
      <CardMenu menu={menu} onChange={setMenu} />
    </>
  );
}

function Section({ label, children }: PropsWithChildren<{ label: string }>) {
  if (Children.count(children) === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}
