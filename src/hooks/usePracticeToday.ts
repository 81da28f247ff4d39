import { getRingRatio, toDisplayMinutes } from '../domain/practiceRing';
import { useGetPracticeTotalQuery } from '../store/api/practice';
import { useAppSelector } from '../store/hooks';
import { selectSettings, selectToday } from '../store/selectors';

interface PracticeToday {
  minutes: number;
  targetMinutes: number;
  ratio: number;
  sessionCount: number;
}

export function usePracticeToday(): PracticeToday {
  const { targetMinutes } = useAppSelector(selectSettings);
  const { currentData: total } = useGetPracticeTotalQuery(useAppSelector(selectToday));
  const practisedSec = total?.practisedSec ?? 0;
  return {
    minutes: toDisplayMinutes(practisedSec),
    targetMinutes,
    ratio: getRingRatio(practisedSec, targetMinutes),
    sessionCount: total?.sessionCount ?? 0,
  };
}
