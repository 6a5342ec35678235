import { RoadHero } from './RoadHero';

export function WelcomeHero() {
  return <RoadHero category="car" framing="full" doneStepCount={1} stepCount={4} />;
}
