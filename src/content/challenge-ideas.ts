import challengeIdeaData from './data/challenge-ideas.json';

export interface ChallengeIdea {
  title: string;
  valueLink: string;
  targetDays: number;
}

export const challengeIdeas: readonly ChallengeIdea[] = challengeIdeaData;
