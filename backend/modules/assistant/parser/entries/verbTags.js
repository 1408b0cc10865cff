export const MONEY_VERB_TAGS = ['expense', 'income', 'refund', 'repayment', 'withdrawal'];
export const MOVEMENT_VERB_TAGS = ['transfer', 'send', 'deposit', 'topUp', 'saving'];
