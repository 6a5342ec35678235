import type { ChecklistPage, ChecklistStepRead, Role } from '../services/api/generated';

/** The first step that is not done. */
export function findNextStep(checklist: ChecklistPage): ChecklistStepRead | undefined {
  return checklist.items.find((step) => !step.done);
}

/** Staff may change any step, and a student only the steps that students own. */
export function canChangeStep(step: ChecklistStepRead, role: Role): boolean {
  return role !== 'student' || step.ownerRole === 'student';
}
