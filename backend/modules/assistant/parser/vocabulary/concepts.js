/**
 * What an everyday word is about, whatever a household calls its categories. A concept that no
 * category is named after takes the first of its fallbacks that has one.
 */
export const CONCEPT_FALLBACKS = {
  food: ['groceries', 'dining'],
  groceries: ['food', 'supplies', 'shopping'],
  supplies: ['groceries', 'home', 'housing', 'shopping'],
  alcohol: ['drinks', 'groceries', 'food', 'dining'],
  snacks: ['food', 'groceries', 'dining'],
  dining: ['food', 'coffee', 'drinks'],
  coffee: ['dining', 'drinks', 'food'],
  drinks: ['alcohol', 'dining', 'entertainment', 'food'],
  transport: ['transit', 'car', 'travel'],
  transit: ['transport', 'travel', 'taxi', 'car'],
  taxi: ['transport', 'transit', 'travel', 'car'],
  car: ['transport', 'fuel'],
  fuel: ['car', 'transport', 'travel'],
  parking: ['car', 'transport', 'travel'],
  home: ['housing', 'furniture', 'maintenance', 'supplies'],
  housing: ['home', 'rent', 'bills'],
  rent: ['housing', 'home', 'bills'],
  maintenance: ['home', 'housing', 'supplies'],
  furniture: ['home', 'supplies', 'shopping', 'housing'],
  bills: ['utilities'],
  utilities: ['bills', 'housing', 'home'],
  energy: ['utilities', 'bills', 'housing', 'home'],
  water: ['utilities', 'bills', 'housing', 'home'],
  internet: ['utilities', 'bills', 'phone', 'subscriptions', 'housing', 'home'],
  phone: ['utilities', 'bills', 'internet', 'subscriptions', 'home'],
  health: ['pharmacy', 'personal_care'],
  pharmacy: ['health', 'personal_care'],
  fitness: ['health', 'entertainment', 'subscriptions', 'personal_care'],
  personal_care: ['health', 'shopping'],
  toiletries: ['personal_care', 'supplies', 'groceries', 'health', 'shopping'],
  entertainment: ['cinema', 'games'],
  cinema: ['entertainment'],
  games: ['entertainment', 'shopping'],
  tickets: ['entertainment'],
  streaming: ['subscriptions', 'entertainment', 'bills'],
  software: ['subscriptions', 'electronics', 'bills'],
  subscriptions: ['streaming', 'bills', 'entertainment'],
  shopping: [],
  electronics: ['shopping'],
  clothing: ['shopping'],
  books: ['education', 'entertainment', 'shopping'],
  education: ['books', 'kids'],
  travel: ['flights', 'lodging'],
  flights: ['travel', 'transport'],
  lodging: ['travel'],
  gifts: ['charity', 'shopping'],
  charity: ['gifts'],
  pets: [],
  kids: ['childcare'],
  childcare: ['kids', 'education'],
  toys: ['kids', 'shopping', 'entertainment'],
  insurance: ['bills'],
  taxes: ['bills', 'fees'],
  fees: [],
  debt: ['bills'],
  tobacco: [],
  salary: ['income'],
  bonus: ['salary', 'other_income', 'income'],
  freelance: ['other_income', 'income'],
  investments: ['other_income', 'income'],
  benefits: ['other_income', 'income'],
  income: ['other_income'],
  other_income: ['income', 'other'],
};

export const INCOME_CONCEPTS = new Set([
  'salary',
  'bonus',
  'freelance',
  'investments',
  'benefits',
  'income',
  'other_income',
]);

/** What a payer can give the household: "rent from the tenant". */
export const RECEIVABLE_CONCEPTS = new Set([...INCOME_CONCEPTS, 'gifts', 'rent']);

/** They name the purpose of whatever else is mentioned: "shampoo for the dog", "car insurance". */
export const DOMINANT_CONCEPTS = new Set(['pets', 'gifts', 'insurance']);

/** They decide only when nothing more specific is mentioned: "taxi home", "train tickets". */
export const GENERIC_CONCEPTS = new Set([
  'food',
  'home',
  'bills',
  'shopping',
  'tickets',
  'subscriptions',
  'fees',
  'income',
]);

/** What a shopping list holds. */
export const PRODUCT_CONCEPTS = new Set([
  'groceries',
  'supplies',
  'toiletries',
  'alcohol',
  'snacks',
]);

/** They are often followed by a number that is part of their name: "bus 12", "PlayStation 5". */
export const NUMBERED_CONCEPTS = new Set([
  'transit',
  'flights',
  'fuel',
  'electronics',
  'games',
  'cinema',
]);
