import { MatchLogScreen } from '../../screens/coach/scoring/MatchLogScreen';
import { ResultEntryScreen } from '../../screens/coach/scoring/ResultEntryScreen';
import { ScoringScreen } from '../../screens/coach/scoring/ScoringScreen';
import type { Area } from '../types';

export type ScoringParams = {
  Scoring: { matchId: string };
  MatchLog: { matchId: string };
  ResultEntry: { matchId: string };
};

export const scoringArea: Area = {
  staff: { Scoring: ScoringScreen, MatchLog: MatchLogScreen, ResultEntry: ResultEntryScreen },
};
