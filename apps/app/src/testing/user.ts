import { fireEvent, screen } from '@testing-library/react-native';

export const PATIENCE = { timeout: 60_000 };
export const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }, PATIENCE));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
export const sees = (text) => screen.findAllByText(text, {}, PATIENCE);

export async function signUp(): Promise<void> {
  await press('button', 'Criar conta');
  await type('Nome de usuário', 'ana');
  await type('E-mail', 'ana@exemplo.test');
  await type('Senha', 'uma senha longa');
  await press('radio', 'Tenho 18 anos ou mais');
  await press('checkbox', /aceito os termos/);
  await press('button', 'Criar conta');
  await sees('Nada em andamento');
}
