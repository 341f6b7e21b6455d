import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { countStreakDays } from '../streak';

export function useStreakDayCount(): number {
    const today = useToday();
    const { data } = useDatabaseQuery({
        key: ['streak', today],
        tables: ['reading_sessions'],
        load: countStreakDays,
    });
    return data ?? 0;
}
