import type { ArticleInput } from '@anime/contract';

/** Model-written, and shown as such. A new database starts with them; staff may edit or delete them. */
export const FIRST_ARTICLES: Pick<ArticleInput, 'title' | 'summary' | 'body' | 'category' | 'animeIds'>[] = [
  {
    title: 'Por que o inverno dos animes cai no nosso verão',
    summary: 'As temporadas seguem as estações do Japão. Veja os meses de cada uma e como ler o calendário.',
    category: 'article',
    animeIds: [],
    body: `A TV japonesa troca de grade a cada três meses, e cada bloco leva o nome da estação de lá.

- **Inverno:** janeiro a março
- **Primavera:** abril a junho
- **Verão:** julho a setembro
- **Outono:** outubro a dezembro

É por isso que tanta série tem 12 ou 13 episódios: é o que cabe em um trimestre.

## E o horário?

O Japão está 12 horas à frente de Brasília. Um episódio que vai ao ar em Tóquio no sábado, à 1h30, sai aqui na sexta, às 13h30. O Calendário já faz essa conta no seu fuso. Quando o horário vem de uma regra semanal, e não de um anúncio, ele aparece como **previsto**.`,
  },
  {
    title: 'Quatro animes de esporte para quem não liga para esporte',
    summary: 'Vôlei, boxe, tênis de mesa e basquete, em histórias que dispensam saber as regras.',
    category: 'list',
    animeIds: [20583, 263, 22135, 45649],
    body: `## Haikyu!!
Ensina vôlei junto com o protagonista e trata cada adversário como gente que também queria vencer. A primeira temporada tem 25 episódios.

## Hajime no Ippo
Um garoto tímido descobre o boxe. São 75 episódios, com muito treino e muita piada de vestiário.

## Ping Pong the Animation
Onze episódios de traço torto sobre talento e esforço. É a melhor escolha para quem tem pouco tempo.

## The First Slam Dunk
Um filme, uma partida. Funciona mesmo para quem nunca viu a série.`,
  },
  {
    title: 'Por onde começar no suspense',
    summary: 'Do mais curto ao mais longo, quatro histórias em que pensar vale mais que bater.',
    category: 'list',
    animeIds: [31043, 46102, 1535, 19],
    body: `## ERASED (12 episódios)
Um homem volta à infância para impedir uma série de sequestros. Cabe em um fim de semana.

## Odd Taxi (13 episódios)
Parece uma comédia com bichos, mas cada conversa no táxi é uma pista.

## Death Note (37 episódios)
Um estudante com um caderno que mata contra o detetive que o procura. É a porta de entrada de muita gente.

## Monster (74 episódios)
Um médico persegue o paciente que salvou. O ritmo é lento, de romance policial: deixe por último.`,
  },
  {
    title: 'Por onde começar na fantasia',
    summary: 'Um filme, uma viagem tranquila e duas grandes aventuras.',
    category: 'list',
    animeIds: [199, 52991, 5114, 11061],
    body: `## Se você tem uma noite
**A Viagem de Chihiro** leva uma menina a uma casa de banhos para espíritos. Serve para ver com a família.

## Se você quer calma
**Frieren e a Jornada para o Além** começa onde as outras aventuras terminam, depois da derrota do Rei Demônio.

## Se você quer uma história completa
**Fullmetal Alchemist: Brotherhood** fecha tudo o que abre em 64 episódios, e não exige a versão de 2003.

## Se você quer morar em um mundo
**Hunter x Hunter**, de 2011, tem 148 episódios e muda de gênero a cada arco.`,
  },
  {
    title: 'Como trazer a sua lista para cá',
    summary: 'Do AniList, pelo nome de usuário; do MyAnimeList, do Kitsu e do Shikimori, por arquivo.',
    category: 'article',
    animeIds: [],
    body: `Abra **Configurações** e toque em **Importar lista**.

1. Informe o seu usuário do AniList, quando a opção estiver disponível, ou escolha o arquivo XML que o outro site exportou.
2. Confira a prévia. Pausados e abandonados só vêm se você marcar a opção.
3. Confirme.

O que já estava na sua lista não muda. No fim, um recibo diz o que ficou de fora ou foi ajustado, e por quê.

Importar não dá XP. Se você se arrepender, **Desfazer importação** tira o que ela trouxe e mantém o que você editou depois. E a lista é sua: dá para exportá-la a qualquer momento, no mesmo formato.`,
  },
  {
    title: 'Como funciona a guilda',
    summary: 'De Novato a Lenda: o que dá XP, o que não dá e como o ranking é contado.',
    category: 'article',
    animeIds: [],
    body: `Cada episódio marcado vale **1 XP**, completar um anime vale **20** e publicar uma resenha vale **30**. Desmarcar ou apagar devolve os pontos.

## As patentes

- Novato: 0 XP
- Aprendiz: 100 XP, e já pode propor votações
- Guerreiro: 500 XP
- Veterano: 1.500 XP
- Mestre: 5.000 XP
- Lenda: 15.000 XP

## O ranking

Na semana e nos 30 dias contam no máximo 300 XP por dia. No empate, fica na frente quem chegou primeiro. Não existe sequência de dias, e ninguém perde XP por ficar longe. Quem oculta a atividade não aparece no ranking.`,
  },
];
