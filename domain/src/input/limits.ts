/** Text lengths are in `countCharacters` units. `firestore.rules` holds the same values. */
export const LIMITS = {
  name: 100,
  email: 254,
  password: 128,
  checkInNote: 1000,
  emotionCount: 5,
  message: 2000,
  clinicalNote: 20_000,
  activityTitle: 80,
  activityInstructions: 4000,
  activityItemCount: 20,
  activityPrompt: 300,
  checklistOptionCount: 15,
  checklistOption: 120,
  textAnswer: 4000,
  assigneeCount: 100,
} as const;

export const SCALE_MAXIMUM = 10;
