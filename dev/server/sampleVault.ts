import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Contents by path, with dates relative to `today`. */
export function createSampleNotes(today: Date): Record<string, string> {
  const getDate = (dayOffset: number) =>
    format(addDays(today, dayOffset), 'yyyy-MM-dd');
  return {
    '.obsidian/daily-notes.json': JSON.stringify({
      folder: 'Daily',
      format: 'YYYY-MM-DD',
      template: 'Templates/Daily note',
    }),
    '.obsidian/templates.json': JSON.stringify({ folder: 'Templates' }),
    'Templates/Daily note.md': `# {{date:dddd, D MMMM}}

## Tasks

## Notes
`,
    'Templates/Project.md': `# {{title}}

- [ ] Write down what "done" looks like
`,
    'Home.md': `# Home

## Bills
- [ ] Pay rent #money ⏫ 🔁 every month 📅 ${getDate(-1)}
- [ ] Compare energy tariffs #money 📅 ${getDate(12)}
- [x] Pay the water bill #money 📅 ${getDate(-6)} ✅ ${getDate(-6)}

## Repairs
- [ ] Bleed the radiators
- [ ] Repaint the hallway #someday 🔽 📅 ${getDate(1)}
`,
    'Health.md': `# Health

- [ ] Book the dentist 📅 ${getDate(1)}
- [ ] Collect the prescription #errands ⏳ ${getDate(4)}
`,
    'Inbox.md': `- [ ] Return library books #errands 📅 ${getDate(1)}
- [ ] Read [How to take smart notes](https://example.com/smart-notes) #reading
`,
    'Dashboard.md': `# Dashboard

## Garden
\`\`\`tasks
not done
path includes Garden
group by heading
\`\`\`

## Errands
\`\`\`tasks
not done
tags include #errands
sort by due
\`\`\`
`,
    [`Daily/${getDate(0)}.md`]: `## Tasks
- [ ] Renew registration #errands 🔼 📅 ${getDate(0)}

## Notes
Frost overnight. The greenhouse held at 4 °C.
`,
    [`Daily/${getDate(-1)}.md`]: `## Tasks
- [x] Post the parcel #errands 📅 ${getDate(-1)} ✅ ${getDate(-1)}
- [-] Swim before work ❌ ${getDate(-1)}
`,
    'Projects/Garden/Garden.md': `# Garden

## Beds
- [ ] Order seed potatoes [priority:: medium] [due:: ${getDate(4)}]
- [ ] Turn the compost [repeat:: every 2 weeks when done] [due:: ${getDate(12)}]

## Greenhouse
- [ ] Water plants [repeat:: every week] [due:: ${getDate(0)}]
- [ ] Replace the cracked pane by the door before the next storm
`,
    'Projects/Work/Grants.md': `---
status: active
---
# Grants

## Spring
- [/] Draft the grant report for [[River Trust]] and attach the budget #work 📅 ${getDate(0)}
    - [x] Collect the survey figures ✅ ${getDate(-2)}
    - [ ] Check the totals against the ledger #work 📅 ${getDate(2)}
- [ ] Submit the application #work 🔺 📅 ${getDate(6)}
`,
    'Projects/Work/Invoices.md': `# Invoices

- [ ] Send invoice 0142 #work #money 📅 ${getDate(3)}
- [ ] File the quarterly return #money ⏫ 🛫 ${getDate(10)} 📅 ${getDate(24)}
`,
    'Projects/Work/River Trust.md': `# River Trust

Funds the spring bank survey. Reports are due twice a year.
`,
    'Projects/Archive/Kitchen.md': `# Kitchen

- [x] Fit the new tap ✅ ${getDate(-80)}
- [x] Seal the worktop ✅ ${getDate(-72)}
`,
  };
}

export function writeNotes(
  vaultPath: string,
  contentsByPath: Record<string, string>,
): void {
  for (const [path, content] of Object.entries(contentsByPath)) {
    const absolutePath = join(vaultPath, path);
    mkdirSync(dirname(absolutePath), { recursive: true });
    writeFileSync(absolutePath, content);
  }
}
