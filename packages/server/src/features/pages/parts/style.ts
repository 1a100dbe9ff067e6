import type { Theme } from '@tarazu/domain/look';

import { pick } from 'es-toolkit';

import { COMMODITY_CATEGORIES } from '@tarazu/domain/catalogue';
import { GROUP_COLORS, radius, THEMES, tint, TOUCH_TARGET } from '@tarazu/domain/look';

function variablesOf({ name, colors, tones }: Theme): string {
  const values = {
    ...pick(colors, ['background', 'surface', 'raised', 'hairline', 'grid', 'outline', 'hovered', 'pressed', 'onFill']),
    ...tones,
    ...GROUP_COLORS[name],
    fill: colors.accent,
    wash: tint(colors.accent, 0.08),
  };
  return Object.entries(values)
    .map(([token, value]) => `--${token}:${value}`)
    .join(';');
}

/** Written into each page, so that one request is all that it takes. */
export const STYLE = `
:root{color-scheme:light dark;${variablesOf(THEMES.light)}}
@media(prefers-color-scheme:dark){:root{${variablesOf(THEMES.dark)}}}
${COMMODITY_CATEGORIES.map((category) => `.${category}{color:var(--${category})}`).join('')}
*{box-sizing:border-box;margin:0}
html{scroll-padding-bottom:80px}
body{display:flex;flex-direction:column;min-height:100vh;background:var(--background);color:var(--strong);font:1rem/1.5 system-ui,sans-serif;font-variant-numeric:tabular-nums;overflow-wrap:break-word}
a{color:inherit;text-decoration:none}
b,h1,h2,h3{font-weight:600}
h1{font-size:1.375rem;line-height:1.4}
h2{font-size:1.0625rem}
small,dt,.hint,footer{font-size:.8125rem;color:var(--muted)}
svg{flex:none}
section{margin-top:28px}
:focus-visible{outline:2px solid var(--accent);outline-offset:2px}
.wrap{width:100%;max-width:1080px;margin:0 auto;padding:0 16px}
main.wrap{flex:1;padding-bottom:32px}
.wide{display:none}

header{border-bottom:1px solid var(--hairline)}
header nav,header a,.trail,.trail a,.title,.rows a,.chips a,.button,form{display:flex;align-items:center}
header a{min-height:52px;padding:0 8px;font-size:.9375rem;color:var(--muted)}
header a:hover,.trail a:hover{color:var(--strong)}
header .brand{margin-right:auto;padding:0;font-size:1.125rem;color:var(--strong)}
.brand svg{margin-right:8px}
header [hreflang]{padding-right:0;color:var(--accent);font-weight:600}
header .button{display:none}
.trail{flex-wrap:wrap;font-size:.8125rem;color:var(--muted)}
.trail a{min-height:${TOUCH_TARGET}px}
.trail a+a:before{content:"";width:5px;height:5px;margin:0 10px 0 7px;border:solid var(--outline);border-width:1px 1px 0 0;transform:rotate(45deg)}
.title svg,.rows svg{margin-right:12px}
.title div,.name,.split>*{min-width:0}
.title p,.hero p{color:var(--muted)}
.title p{font-size:.875rem}

.hero{padding:28px 0 0}
.hero h1{font-size:1.75rem}
form{margin-top:16px;max-width:640px}
input{flex:1;min-width:0;height:48px;margin-right:8px;padding:0 12px;border:1px solid var(--outline);border-radius:${radius.control}px;background:none;color:inherit;font:inherit}
::placeholder{color:var(--muted)}
.button{justify-content:center;min-height:48px;padding:0 18px;border:0;border-radius:${radius.control}px;background:var(--fill);color:var(--onFill);font:inherit;font-weight:600;text-align:center;cursor:pointer}
form .button{background:var(--raised);color:var(--strong)}
.button:active{opacity:.8}

.quote{margin-top:12px}
.quote>b{margin-right:12px;font-size:2.75rem;line-height:1.25;letter-spacing:-.02em}
.quote>span{font-size:1.125rem;font-weight:600}
.up,.down{white-space:nowrap}
.up{color:var(--up)}
.down{color:var(--down)}
.up:before,.down:before{content:"";display:inline-block;margin:0 .3em .08em 0;border:solid transparent;border-width:0 .3em .5em;border-bottom-color:currentColor}
.down:before{transform:scaleY(-1)}
dl{display:flex;flex-wrap:wrap;margin-top:16px;padding:6px 0;border-radius:${radius.control}px;background:var(--surface)}
dl div{flex:0 0 33.3%;padding:6px 0 6px 12px}
dl:empty{display:none}
dd{font-weight:600}
.sell,.buy{max-width:640px;margin-top:20px;padding:16px;border:1px solid var(--hairline);border-left:3px solid var(--side);border-radius:${radius.control}px}
.sell{--side:var(--sell)}
.buy{--side:var(--buy)}
.side{margin-bottom:12px;color:var(--side);font-weight:600}
.sell dl div,.buy dl div{flex-basis:50%}
.note{max-width:640px;margin-top:16px;color:var(--muted)}
.old{margin-top:8px;font-size:.875rem;color:var(--warning)}

.rows,.chips{margin-top:6px;padding:0;list-style:none}
.rows li{border-bottom:1px solid var(--hairline)}
.rows a{height:100%;min-height:56px;padding:7px 0}
.rows [href]:hover,.chips a:hover{background:var(--hovered)}
.rows [href]:active,.chips a:active{background:var(--pressed)}
.rows small{display:block}
.name{flex:1}
.name b{font-weight:500}
.figure{margin-left:12px;text-align:right;white-space:nowrap}
.chips{display:flex;flex-wrap:wrap}
.chips a{min-height:${TOUCH_TARGET}px;margin:4px 8px 4px 0;padding:0 12px;border:1px solid var(--hairline);border-radius:${radius.control}px;font-size:.9375rem}
.chips small{margin-left:8px}
.more{display:inline-block;padding:10px 0;color:var(--accent);font-weight:600}

figure{margin-top:8px}
figure svg{font-size:12px}
figure>svg{width:100%;height:auto}
.scroll{overflow-x:auto}
table{width:100%;margin-top:8px;border-collapse:collapse;font-size:.875rem}
th,td{padding:8px 6px;border-bottom:1px solid var(--hairline);text-align:right}
th{background:var(--surface);color:var(--muted);font-weight:400}
tr>:first-child,article th,article td{text-align:left}
td small{display:block}

article{max-width:680px}
article h1{font-size:1.625rem}
.prose{font-size:1.0625rem;line-height:1.7}
.prose>*{margin-top:16px}
.prose a{color:var(--accent);text-decoration:underline}
blockquote{padding-left:12px;border-left:3px solid var(--outline);color:var(--muted)}
pre{white-space:pre-wrap}

aside{position:sticky;bottom:0;padding:10px 0;border-top:1px solid var(--hairline);background:var(--background)}
footer{padding:16px 0;border-top:1px solid var(--hairline)}

@media(min-width:600px){.wide{display:block}.narrow{display:none}dl div{flex:1 0 16%}}
@media(min-width:900px){
h1{font-size:1.75rem}
header a,header [hreflang]{min-height:60px;padding:0 12px}
header .button{display:flex;min-height:${TOUCH_TARGET}px;margin-left:12px}
.hero{padding:56px 0 16px}
.hero h1{font-size:2.5rem}
.hero p{font-size:1.125rem}
.quote>b{font-size:3.5rem}
.split{display:grid;grid-template-columns:2fr 1fr;grid-template-rows:auto 1fr;gap:0 48px}
.split>:nth-child(2){grid-row:span 2;margin-top:-22px}
.columns{display:grid;grid-template-columns:repeat(3,minmax(0,1fr));gap:0 40px}
aside{position:static;padding:28px 0;border:0;background:var(--wash)}
aside .wrap{display:flex;align-items:center;justify-content:space-between}
}
@media(max-width:899px){aside p{display:none}}
`.replaceAll('\n', '');
