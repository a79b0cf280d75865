import { ExerciseType } from 'react-native-health-connect';

type ExerciseName = keyof typeof ExerciseType;

/** Exercise types that are one of Tessera's built-in kinds, or whose constant reads badly. */
const KINDS_BY_EXERCISE_NAME: Partial<Record<ExerciseName, string>> = {
  OTHER_WORKOUT: 'workout',
  WALKING: 'walk',
  RUNNING: 'run',
  RUNNING_TREADMILL: 'run',
  BIKING: 'cycling',
  BIKING_STATIONARY: 'cycling',
  STRENGTH_TRAINING: 'strength',
  WEIGHTLIFTING: 'strength',
  SWIMMING_POOL: 'swim',
  SWIMMING_OPEN_WATER: 'swim',
  HIKING: 'hike',
  HIGH_INTENSITY_INTERVAL_TRAINING: 'HIIT',
  FOOTBALL_AMERICAN: 'American football',
  FOOTBALL_AUSTRALIAN: 'Australian football',
  FRISBEE_DISC: 'frisbee',
};

const EXERCISE_NAMES = Object.keys(ExerciseType) as ExerciseName[];

export function getActivityKind(exerciseType: number): string {
  const name = EXERCISE_NAMES.find((key) => ExerciseType[key] === exerciseType) ?? 'OTHER_WORKOUT';
  return KINDS_BY_EXERCISE_NAME[name] ?? name.toLowerCase().replace(/_/g, ' ');
}
