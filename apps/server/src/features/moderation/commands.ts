import { ROLES, usernameKey } from '@anime/domain/accounts';
import type { Command } from 'commander';
import type { WithContext } from '../../platform/feature.ts';
import { OperatorError } from '../../platform/settings.ts';
import { findUser } from '../accounts/index.ts';
import { applySanction } from './sanctions.ts';

export function addRoleCommand(program: Command, withContext: WithContext): void {
  program
    .command('grant-role')
    .description('muda o papel de um membro')
    .argument('<username>', 'nome de usuário')
    .argument('<role>', ROLES.join(', '))
    .action((username: string, typedRole: string) =>
      withContext(async (context) => {
        const role = ROLES.find((name) => name === typedRole.trim().toLowerCase());
        if (!role) throw new OperatorError(`O papel "${typedRole}" não existe. Use ${ROLES.join(', ')}.`);
        const user = await findUser(context.db, 'usernameKey', usernameKey(username));
        if (!user) throw new OperatorError(`Não há membro chamado "${username}".`);
        await applySanction(context, null, user.id, {
          action: 'role',
          role,
          reason: 'Definido por quem opera o servidor.',
        });
        console.log(`${user.username} agora é ${role}.`);
      }),
    );
}
