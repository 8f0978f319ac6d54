export type Check = {
  name: string;
  /** Returns one message per problem, or none when the check passes. */
  findProblems: () => string[];
};
