import * as v from 'valibot';

import type { Dataset } from '@/models/dataset';

import { DATASET_KEYS, getEntities, TABLES } from '../schema';
import { describeEntity, type Entity, type Table } from '../table';

function validateValues(table: Table, entities: Entity[]): void {
  for (const { name, type } of table.fields) {
    // Most columns repeat a few values, so each distinct value is checked once.
    const values = Array.from(new Set(entities.map((entity) => entity[name])));
    const { issues } = v.safeParse(v.array(type.schema), values, { abortEarly: true });
    if (issues) {
      const [{ message, path }] = issues;
      const index = entities.findIndex((entity) => Object.is(entity[name], path?.[0].value));
      throw new Error(`${describeEntity(table, entities[index])}, field ${name}: ${message}`);
    }
  }
}

function validateUniqueKeys(table: Table, entities: Entity[]): void {
  const keys = new Set<string>();
  for (const entity of entities) {
    const key = table.keyFieldNames.map((name) => entity[name]).join('\n');
    if (keys.has(key)) {
      throw new Error(`${describeEntity(table, entity)} is a duplicate; expected a unique key`);
    }
    keys.add(key);
  }
}

function validateReferences(dataset: Dataset, table: Table, entities: Entity[]): void {
  for (const { name, type } of table.fields) {
    if (!type.referencedTable) {
      continue;
    }
    const knownIds = new Set<unknown>(dataset[type.referencedTable].map((target) => target.id));
    const isUnknown = (id: unknown): boolean => id !== null && !knownIds.has(id);
    for (const entity of entities) {
      const value = entity[name];
      if (Array.isArray(value) ? value.some(isUnknown) : isUnknown(value)) {
        throw new Error(
          `${describeEntity(table, entity)}, field ${name}: "${[value].flat().find(isUnknown)}" ` +
            `is unknown; expected an id in table ${TABLES[type.referencedTable].name}`,
        );
      }
    }
  }
}

/** Checks what the schema declares: types, ranges, unique keys and references. */
export function validateTables(dataset: Dataset): void {
  for (const key of DATASET_KEYS) {
    validateValues(TABLES[key], getEntities(dataset, key));
    validateUniqueKeys(TABLES[key], getEntities(dataset, key));
  }
  for (const key of DATASET_KEYS) {
    validateReferences(dataset, TABLES[key], getEntities(dataset, key));
  }
}
