interface RequirementByRule {
  min_value: number;
  max_value: number;
  max_code_points: number;
  regex: RegExp;
}

/** An entry of a schema in `generated/valibot.gen`; use `unwrap` on an optional one. */
export interface FieldSchema {
  pipe: readonly { type: string; requirement?: unknown }[];
}

/** The limit or pattern that the server declares for a field, if `schema` has that `rule`. */
export function getRequirement<Rule extends keyof RequirementByRule>(
  schema: FieldSchema,
  rule: Rule,
): RequirementByRule[Rule] | undefined {
  const action = schema.pipe.find(({ type }) => type === rule);
  return action?.requirement as RequirementByRule[Rule] | undefined;
}
