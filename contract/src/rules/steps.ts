import type { ApplicationStatus, InterviewState } from '../enums';

export const turns = ['candidate', 'company', 'both', 'nobody'] as const;
export type Turn = (typeof turns)[number];

/** What happens next in an application, and whose turn that is. */
export const turnOfStep = {
  start_review: 'company',
  finish_review: 'company',
  do_task: 'candidate',
  choose_slot: 'candidate',
  propose_slots: 'company',
  attend_interview: 'both',
  decide: 'company',
  answer_offer: 'candidate',
  confirm_hire: 'company',
  hired: 'nobody',
  rejected: 'nobody',
  withdrawn: 'nobody',
} as const satisfies Record<string, Turn>;
export type Step = keyof typeof turnOfStep;

export interface StepFacts {
  status: ApplicationStatus;
  /** The newest interview, if any. */
  interview?: { state: InterviewState; slots: { start: string; end: string }[]; chosenStart: string | null };
  offerAccepted: boolean;
  hasOpenRecruiterTask: boolean;
}

function interviewStep(interview: StepFacts['interview'], now: Date): Step {
  if (!interview) return 'decide';
  if (interview.state === 'confirmed') {
    const chosen = interview.slots.find((slot) => slot.start === interview.chosenStart);
    return chosen && new Date(chosen.end) > now ? 'attend_interview' : 'decide';
  }
  const choosable = interview.state === 'proposed' && interview.slots.some((slot) => new Date(slot.start) > now);
  return choosable ? 'choose_slot' : 'propose_slots';
}

export function nextStep({ status, interview, offerAccepted, hasOpenRecruiterTask }: StepFacts, now: Date): Step {
  const unlessTask = (step: Step): Step => (hasOpenRecruiterTask ? 'do_task' : step);
  switch (status) {
    case 'submitted':
      return unlessTask('start_review');
    case 'in_review':
      return unlessTask('finish_review');
    case 'interview': {
      const step = interviewStep(interview, now);
      return step === 'decide' ? unlessTask(step) : step;
    }
    case 'offer':
      return offerAccepted ? 'confirm_hire' : 'answer_offer';
    default:
      return status;
  }
}
