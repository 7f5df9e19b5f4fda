import { z } from 'zod';

export const distinctList = <Item extends z.ZodType>(item: Item) =>
  z.array(item).refine((items) => new Set(items).size === items.length);
