import { html } from '../html';

export const styles = html`<style>
:root{color-scheme:light dark;--bg:#F6F3EC;--surface:#FFF;--sunken:#ECE8DE;--line:#E2DDD1;--control:#827D71;--text:#1D2421;--muted:#565D58;--accent:#174A40;--accent-soft:#E3EDE7;--on-accent:#FFF;--danger:#A52F23}
.property{color:#234996}.investment{color:#BF8420}.bank{color:#5098CB}.insurance{color:#9C2A3F}.other{color:#857B96}.cash{color:#2C7862}
@media (prefers-color-scheme:dark){:root{--bg:#121614;--surface:#1C221F;--sunken:#272E2A;--line:#323A36;--control:#7F8983;--text:#F1EEE6;--muted:#AEB6B0;--accent:#94D1BB;--accent-soft:#1F3730;--on-accent:#0D2620;--danger:#F5A398}
.property{color:#5E83D7}.investment{color:#E5AE45}.bank{color:#A1D0F1}.insurance{color:#A95072}.other{color:#DEDFD9}.cash{color:#48BE8A}}
*{box-sizing:border-box}
body{max-width:768px;margin:0 auto;padding:24px 24px 48px;background:var(--bg);color:var(--text);font:1.0625rem/1.47 -apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,Inter,sans-serif;overflow-wrap:anywhere}
header{display:flex;align-items:center;gap:12px;margin-bottom:32px;font-weight:600}
svg{flex:none;width:20px;height:20px;fill:none;stroke:currentColor;stroke-width:1.75;stroke-linecap:round;stroke-linejoin:round}
.logo{width:40px;height:40px;padding:8px;border-radius:12px;background:var(--accent);color:var(--on-accent)}
h1{margin:0 0 8px;font-size:1.875rem;line-height:1.2;font-weight:600}
h2{margin:28px 4px 8px;font-size:1.0625rem;font-weight:600}
p{margin:0 0 16px}
a{color:var(--accent);font-weight:600}
form{max-width:420px;margin:0 0 16px}
label{display:block;margin-bottom:6px;font-size:.9375rem;font-weight:500}
input,button,.button{width:100%;min-height:52px;margin-bottom:12px;padding:8px 16px;border:1px solid var(--control);border-radius:12px;font:inherit;font-weight:600}
input{background:var(--surface);color:inherit;font-weight:400}
input.code{font-size:1.375rem;font-weight:600;letter-spacing:.2em}
input[aria-invalid=true]{border:2px solid var(--danger)}
.button{display:flex;align-items:center;justify-content:center;gap:8px;flex:1 1 auto;width:auto;margin:0;text-decoration:none}
button,.button{border-color:var(--accent);background:var(--accent);color:var(--on-accent);cursor:pointer}
button.outline{border-color:var(--control);background:var(--surface);color:var(--accent)}
button:active,a:active{opacity:.7}
:focus-visible{outline:2px solid var(--accent);outline-offset:2px}
small{display:block;color:var(--muted);font-size:.9375rem;line-height:1.33;font-weight:400;white-space:pre-line}
.muted,.liability,.document,.clock{color:var(--muted)}
.error,.note{display:flex;gap:8px}
.error{color:var(--danger);font-size:.9375rem}
.note{padding:12px 16px;border-radius:12px;background:var(--sunken);font-size:.9375rem}
.card{margin:0;padding:0 16px;border:1px solid var(--line);border-radius:16px;background:var(--surface);list-style:none}
.message{margin-bottom:16px;padding:20px;font-size:1.25rem}
.message p{margin-bottom:8px;white-space:pre-line}
.card li{display:flex;align-items:center;gap:12px;min-height:64px;padding:10px 0;font-weight:500}
.card li+li{border-top:1px solid var(--line)}
.card li>svg{align-self:start;width:24px;height:24px;margin-top:10px}
.item{display:flex;flex:1;flex-wrap:wrap;align-items:center;gap:4px 16px}
.item>:first-child{flex:1 1 150px}
.card a{padding:12px 0;text-decoration:none}
.keep{display:flex;flex-wrap:wrap;align-items:center;gap:12px 16px;padding:16px 20px;border-radius:16px;background:var(--accent-soft)}
.keep div{flex:99 1 300px}
.steps{margin-bottom:12px;counter-reset:step}
.steps li{min-height:56px;font-weight:400}
.steps li::before{flex:none;width:2rem;border-radius:50%;background:var(--sunken);font-size:.9375rem;line-height:2rem;font-weight:600;text-align:center;content:counter(step);counter-increment:step}
.notes{width:100%}
.amount{margin-left:auto;text-align:right;font-variant-numeric:tabular-nums}
@media (max-width:600px){body{padding:16px 16px 32px}h1{font-size:1.625rem}}
</style>`;
