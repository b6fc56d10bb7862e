import { ROLES, usernameKey } from '@anime/domain/accounts';
import type { Command } from 'commander';
import type { WithContext } from '../../platform/feature.ts';
import { OperatorError } from '../../platform/settings.ts';
import { findUser, updateUser } from './queries.ts';

export function addRoleCommand(program: Command, withContext: WithContext): void {
  program
    .command('grant-role')
    .description('muda o papel de um membro')
    .argument('<username>', 'nome de usuário')
    .argument('<role>', ROLES.join(', '))
    .action((username: string, typedRole: string) =>
      withContext(async ({ db, bus }) => {
        const role = ROLES.find((name) => name === typedRole.trim().toLowerCase());
        if (!role) throw new OperatorError(`O papel "${typedRole}" não existe. Use ${ROLES.join(', ')}.`);
        const user = await findUser(db, 'usernameKey', usernameKey(username));
        if (!user) throw new OperatorError(`Não há membro chamado "${username}".`);
        await updateUser(db, user.id, { role });
        bus.publish('accountChanged', { userId: user.id });
        console.log(`${user.username} agora é ${role}.`);
      }),
    );
}
