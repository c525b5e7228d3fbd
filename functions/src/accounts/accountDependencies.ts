export type AccountDependencies = {
  generateSignInCode(email: string): string;
};
