import * as core from '@aplomb/core';
import { z } from 'zod';

type Shape = z.core.JSONSchema.JSONSchema;

/** Core's compound schemas, under the names that it exports them by: `lineItemSchema` is LineItem. */
function namedSchemas(): z.core.$ZodRegistry<{ id: string }> {
  const names = z.registry<{ id: string }>();
  for (const [name, value] of Object.entries(core)) {
    if (
      value instanceof z.ZodObject ||
      value instanceof z.ZodUnion ||
      value instanceof z.ZodEnum
    ) {
      const id = name
        .replace(/Schema$/, '')
        .replace(/^./, first => first.toUpperCase());
      names.add(value, { id });
    }
  }
  return names;
}

function range(least?: number, most?: number, unit = ''): string | undefined {
  const [from, to] = [least, most].map(bound =>
    bound === undefined || Math.abs(bound) === Number.MAX_SAFE_INTEGER
      ? undefined
      : bound.toLocaleString('en'),
  );
  if (to) {
    return `${from ?? 'up'} to ${to}${unit}`;
  }
  return from && `${from} or more${unit}`;
}

function rulesOf(shape: Shape): string {
  return [
    shape.format,
    shape.type === 'integer' && 'whole',
    shape.exclusiveMinimum !== undefined && `over ${shape.exclusiveMinimum}`,
    range(shape.minimum, shape.maximum),
    range(shape.minLength, shape.maxLength, ' characters'),
    range(shape.minItems, shape.maxItems, ' items'),
    'default' in shape && `default ${JSON.stringify(shape.default)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Writes schemas as TypeScript types, with their rules as comments. */
export class ShapeWriter {
  private readonly names = namedSchemas();
  private readonly mentioned = new Map<string, Shape>();

  write(schema: z.ZodType): string {
    // A copy has no name, so its fields are spelt out.
    const shape = z.toJSONSchema(schema.clone(schema.def), {
      io: 'input',
      metadata: this.names,
    });
    for (const [name, definition] of Object.entries(shape.$defs ?? {})) {
      this.mentioned.set(name, definition);
    }
    return this.typeOf(shape);
  }

  /** The named types that the schemas written so far refer to. */
  definitions(): string[] {
    return [...this.mentioned]
      .map(([name, shape]) => `type ${name} = ${this.typeOf(shape)};`)
      .sort();
  }

  private typeOf(shape: Shape | boolean | undefined): string {
    if (typeof shape !== 'object') {
      return 'unknown';
    }
    if (shape.$ref) {
      return shape.$ref.replace('#/$defs/', '');
    }
    const values = 'const' in shape ? [shape.const] : shape.enum;
    const choices =
      values?.map(value => JSON.stringify(value)) ??
      (shape.anyOf ?? shape.oneOf)?.map(choice => this.typeOf(choice));
    if (choices) {
      return choices.join(' | ');
    }
    switch (shape.type) {
      case 'object':
        return `{\n${this.fieldsOf(shape).join('\n')}\n}`;
      case 'array':
        return shape.prefixItems
          ? `[${shape.prefixItems.map(item => this.typeOf(item))}]`
          : `(${this.typeOf([shape.items].flat()[0])})[]`;
      case 'integer':
        return 'number';
      default:
        return [shape.type ?? 'unknown'].flat().join(' | ');
    }
  }

  private fieldsOf({
    properties = {},
    required,
    propertyNames,
    additionalProperties,
  }: Shape): string[] {
    const fields = Object.entries(properties).map(([name, field]) => {
      const mark = required?.includes(name) ? '' : '?';
      const rules = typeof field === 'object' && rulesOf(field);
      return `${name}${mark}: ${this.typeOf(field)};${rules ? ` // ${rules}` : ''}`;
    });
    if (additionalProperties) {
      const keys = this.typeOf(propertyNames ?? { type: 'string' });
      fields.push(`[key: ${keys}]: ${this.typeOf(additionalProperties)};`);
    }
    return fields;
  }
}
