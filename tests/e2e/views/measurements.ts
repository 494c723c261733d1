import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapExactButton, tapTab } from '../helpers/steps';
import type { View } from './view';

const scenario = 'measurements';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function openList(page: Page, t: TFunction) {
  await tapTab(page, t('ui.tabs.history'));
  await tapExactButton(page, t('measurements.title'));
  await page.getByRole('button', { name: t('measurements.measurements.add') }).waitFor();
}

async function openSeries(page: Page, t: TFunction, name: string) {
  await openList(page, t);
  await page.getByRole('button', { name: new RegExp(`^${name}, `) }).tap();
  await page.getByRole('heading', { name: t('measurements.results') }).waitFor();
}

async function openForm(page: Page, t: TFunction, route: 'MeasurementForm' | 'NoteForm') {
  await tapExactButton(page, t('today.addEntry'));
  await page.getByRole('radio', { name: t(`measurements.kind.${route}`) }).tap();
  await page.getByRole('switch', { name: t('measurements.form.dateOnly') }).waitFor();
}

async function search(page: Page, t: TFunction, text: string) {
  await tapTab(page, t('ui.tabs.history'));
  await tapExactButton(page, t('history.search.label'));
  await getField(page, t('history.search.label')).fill(text);
}

const createSeriesView = (
  name: string,
  presetKey: 'totalTestosterone' | 'hematocrit' | 'psa' | 'waist',
): View => ({
  name,
  scenario,
  open: (page, t) => openSeries(page, t, t(`measurements.preset.${presetKey}`)),
});

export const MEASUREMENT_VIEWS: View[] = [
  { name: 'measurements', scenario, open: openList },
  { name: 'measurements-empty', scenario: 'hormone', open: openList },
  createSeriesView('measurement', 'totalTestosterone'),
  createSeriesView('measurement-equal-values', 'hematocrit'),
  createSeriesView('measurement-limits', 'psa'),
  createSeriesView('measurement-outlier', 'waist'),
  { name: 'measurement-one-value', scenario, open: (page, t) => openSeries(page, t, 'Ferritin') },
  {
    name: 'measurement-empty-period',
    scenario,
    async open(page, t) {
      await openSeries(page, t, t('measurements.preset.waist'));
      await page
        .getByRole('radio', { name: t('measurements.chart.spokenPeriod.threeMonths') })
        .tap();
    },
  },
  {
    name: 'measurement-large',
    scenario: 'largeMeasurements',
    async open(page, t) {
      await openSeries(page, t, t('measurements.preset.weight'));
      await page.getByRole('radio', { name: t('measurements.chart.spokenPeriod.all') }).tap();
    },
  },
  {
    name: 'measurement-missing',
    scenario,
    async open(page, t) {
      await openSeries(page, t, 'Ferritin');
      await page.getByRole('button', { name: /^96 / }).tap();
      await tapExactButton(page, t('measurements.measurements.delete'));
      await tapExactButton(page, t('ui.delete'));
      await page.getByText(t('measurements.missing.title')).waitFor();
    },
  },
  {
    name: 'measurement-form',
    scenario: 'hormone',
    open: (page, t) => openForm(page, t, 'MeasurementForm'),
  },
  {
    name: 'measurement-form-errors',
    scenario: 'hormone',
    async open(page, t) {
      await openForm(page, t, 'MeasurementForm');
      await tapExactButton(page, t('measurements.preset.totalTestosterone'));
      await getField(page, t('measurements.form.value')).fill('>1500');
      await tapExactButton(page, 'ng/dl');
      await tapExactButton(page, t('measurements.form.addResult'));
      await tapExactButton(page, t('measurements.preset.estradiol'));
      await tapExactButton(page, t('ui.save'));
      await page.getByText(t('validation.unitRequired')).waitFor();
    },
  },
  {
    name: 'measurement-edit',
    scenario,
    async open(page, t) {
      await openSeries(page, t, t('measurements.preset.totalTestosterone'));
      await page.getByRole('button', { name: /^712 / }).tap();
      await page.getByText(t('measurements.measurements.edit')).waitFor();
    },
  },
  {
    name: 'measurement-note-form',
    scenario,
    async open(page, t) {
      await openForm(page, t, 'NoteForm');
      await page.getByRole('switch', { name: t('measurements.note.kind.sideEffect') }).tap();
      await page.getByRole('radio', { name: t('measurements.note.severity.mild') }).tap();
    },
  },
  {
    name: 'measurement-export',
    scenario,
    async open(page, t) {
      await tapTab(page, t('ui.tabs.history'));
      await tapExactButton(page, t('history.export'));
      await page.getByRole('radio', { name: t('export.observationCsv.label') }).tap();
    },
  },
  {
    name: 'history-measurements',
    scenario,
    async open(page, t) {
      await tapTab(page, t('ui.tabs.history'));
      await page.getByText('Headache').waitFor();
    },
  },
  {
    name: 'history-search',
    scenario,
    async open(page, t) {
      await search(page, t, 'ng/dl');
      await page.getByText('478 ng/dl').waitFor();
    },
  },
  {
    name: 'history-search-empty',
    scenario,
    async open(page, t) {
      await search(page, t, 'nausea');
      await page.getByText(t('history.search.emptyTitle')).waitFor();
    },
  },
];
