export function StreakChip() {
    return null;
}
