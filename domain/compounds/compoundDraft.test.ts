import { buildHormone, buildPeptide } from '../../dev/sampleData/recordBuilders';
import {
  type CompoundDraft,
  createCompoundDraft,
  getDraftSiteIds,
  parseCompoundDraft,
  selectKind,
  selectPreset,
  toCompoundDraft,
} from './compoundDraft';

const HORMONE_DRAFT = createCompoundDraft('oil');
const PEPTIDE_DRAFT = { ...createCompoundDraft('peptide'), name: 'BPC-157' };

const parseDraft = (draft: CompoundDraft) => parseCompoundDraft(draft, 'compound-1', '.');

describe('parseCompoundDraft', () => {
  it('gives a new hormone IM, a 1 ml syringe, both thighs and no amount', () => {
    expect(parseDraft(HORMONE_DRAFT).input).toEqual({
      id: 'compound-1',
      kind: 'oil',
      name: 'Testosterone cypionate',
      presetKey: 'cyp',
      concentrationMgPerMl: 200,
      defaultAmount: '',
      defaultUnit: 'mg',
      defaultRoute: 'IM',
      defaultSyringeMl: 1,
      defaultSyringeScale: 'ml',
      isPen: false,
      deadSpaceMl: 0,
      siteIds: ['thigh-L', 'thigh-R'],
      color: null,
    });
  });

  it('gives a peptide no hormone field', () => {
    expect(parseDraft(PEPTIDE_DRAFT).input).toMatchObject({
      presetKey: null,
      concentrationMgPerMl: null,
      defaultRoute: null,
      defaultSyringeMl: null,
    });
  });

  it('only trims the planned amount of a peptide', () => {
    const { input } = parseDraft({ ...PEPTIDE_DRAFT, amountText: ' 1/2 vial ' });
    expect(input?.defaultAmount).toBe('1/2 vial');
  });

  it('reads a concentration with a decimal comma', () => {
    const { input } = parseDraft({ ...HORMONE_DRAFT, concentrationText: '12,5' });
    expect(input?.concentrationMgPerMl).toBe(12.5);
  });

  it.each([
    ['name', { presetKey: null, name: '  ' }, 'nameRequired'],
    ['name', { presetKey: null, name: 'x'.repeat(81) }, 'tooLong'],
    ['concentration', { concentrationText: '0.06' }, 'concentrationRange'],
    ['concentration', { concentrationText: '1001' }, 'concentrationRange'],
    ['amount', { amountText: 'half' }, 'notANumber'],
  ])('refuses a hormone %s of %j', (field, changes, errorCode) => {
    expect(parseDraft({ ...HORMONE_DRAFT, ...changes })).toMatchObject({
      input: null,
      fields: { [field]: { errorCode } },
    });
  });
});

describe('selectPreset', () => {
  it('replaces the concentration of the previous preset', () => {
    expect(selectPreset(HORMONE_DRAFT, 'ev').concentrationText).toBe('40');
  });

  it('keeps a typed concentration', () => {
    const draft = { ...HORMONE_DRAFT, concentrationText: '100' };
    expect(selectPreset(draft, 'enan').concentrationText).toBe('100');
  });

  it('guesses no concentration for a custom hormone', () => {
    expect(selectPreset(HORMONE_DRAFT, null).concentrationText).toBe('');
  });
});

describe('selectKind', () => {
  it('moves default sites to the lower belly for a peptide', () => {
    expect(getDraftSiteIds(selectKind(HORMONE_DRAFT, 'peptide'))).toEqual([
      'lowerAbdomen-L',
      'lowerAbdomen-R',
    ]);
  });

  it('clears the planned amount', () => {
    expect(selectKind({ ...PEPTIDE_DRAFT, amountText: '150' }, 'oil').amountText).toBe('');
  });

  it('keeps the planned amount where the kind stays', () => {
    expect(selectKind({ ...PEPTIDE_DRAFT, amountText: '150' }, 'peptide').amountText).toBe('150');
  });

  it('keeps chosen sites', () => {
    expect(selectKind({ ...HORMONE_DRAFT, siteIds: ['hip-L'] }, 'peptide').siteIds).toEqual([
      'hip-L',
    ]);
  });
});

describe('toCompoundDraft', () => {
  it('writes the concentration with the given separator', () => {
    const compound = buildHormone({ concentrationMgPerMl: 12.5 });
    expect(toCompoundDraft(compound, ',').concentrationText).toBe('12,5');
  });

  it('gives a peptide that becomes a hormone IM and a 1 ml syringe', () => {
    const compound = buildPeptide();
    const draft = selectKind(toCompoundDraft(compound, '.'), 'oil');
    expect(draft).toMatchObject({ route: 'IM', syringeMl: 1 });
  });
});

describe('a subcutaneous hormone', () => {
  it('starts with the belly', () => {
    expect(getDraftSiteIds({ ...HORMONE_DRAFT, route: 'SC' })).toEqual([
      'lowerAbdomen-L',
      'lowerAbdomen-R',
    ]);
  });

  it('keeps the sites that it had as an intramuscular one', () => {
    const draft = toCompoundDraft(buildHormone(), '.');
    expect(getDraftSiteIds({ ...draft, route: 'SC' })).toEqual(['thigh-L', 'thigh-R']);
  });
});

test.each([
  ['0,08', { ok: true, value: 0.08 }],
  ['0.085', { errorCode: 'tooPrecise' }],
  ['8', { errorCode: 'aboveMaximum' }],
])('a dead space of %s is %j', (deadSpaceText, expected) => {
  const draft = { ...createCompoundDraft('oil'), deadSpaceText };

  expect(parseCompoundDraft(draft, 'compound-1', '.').fields.deadSpace).toMatchObject(expected);
});
