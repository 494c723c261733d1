import { findNearestSite } from './bodyGeometry';

const candidates = [
  { locationKey: 'hip-L' },
  { locationKey: 'thigh-L' },
  { locationKey: 'thigh-R' },
  { locationKey: 'glute-L' },
];

describe('findNearestSite', () => {
  it('returns the nearer of two sites in range', () => {
    expect(findNearestSite(candidates, 'front', { x: 80, y: 300 }, 380)).toEqual({
      locationKey: 'thigh-L',
    });
  });

  it('ignores a site in the other view', () => {
    expect(findNearestSite(candidates, 'front', { x: 89, y: 260 }, 380)).toEqual({
      locationKey: 'hip-L',
    });
  });

  it('scales the tap to the drawn height', () => {
    expect(findNearestSite(candidates, 'front', { x: 76, y: 160 }, 190)).toEqual({
      locationKey: 'thigh-R',
    });
  });

  it('returns undefined for a tap far from every site', () => {
    expect(findNearestSite(candidates, 'front', { x: 120, y: 30 }, 380)).toBeUndefined();
  });
});
