export { SignInPrompt, Welcome } from './components/prompts';
