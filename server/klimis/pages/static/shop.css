/* The shop, booking and ticket pages. */
.shop header {
  padding-block: 24px 20px;
}

.shop main {
  grid-template-columns: minmax(0, 1fr);
  margin-top: 16px;
}

.shop h1 {
  margin: 0;
  font-size: 1.3125rem;
}

.shop h2 {
  font-size: 1.3125rem;
  scroll-margin-top: 16px;
}

main > * + h2 {
  margin-top: 12px;
}

h3,
legend {
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.identity {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  font-size: 0.8125rem;
  font-weight: 400;
  text-decoration: none;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 46px;
  height: 46px;
  border-radius: 50%;
  background: #edf0ff;
  color: #4a58dc;
  font-size: 1rem;
  font-weight: 700;
}

.walk-in {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
  margin-top: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: rgb(16 21 42 / 28%);
  font-size: 0.8125rem;
}

.walk-in strong {
  display: block;
  font-size: 1.375rem;
  line-height: 1.3;
}

/* Lists */
.rows {
  gap: 0;
  padding-block: 0;
}

details.rows {
  display: block;
}

.rows > * + * {
  border-top: 1px solid var(--border);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 52px;
  padding-block: 10px;
  color: var(--title);
  font-weight: 400;
  text-decoration: none;
}

.row > * + * {
  flex: none;
}

.row .row-text {
  flex: 1;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--primary-soft);
  color: var(--primary);
  font-weight: 700;
}

.tile.initial {
  border-radius: 50%;
}

.tile:empty::before {
  width: 22px;
  height: 22px;
  background: currentcolor;
  content: '';
}

.tile.scissors::before {
  mask: url('scissors.svg') center / contain;
}

.tile.people::before {
  mask: url('people.svg') center / contain;
}

.row small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.row input {
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}

.row-action {
  color: var(--primary);
  font-weight: 700;
}

summary,
label {
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

a:active,
summary:active {
  opacity: 0.7;
}

.options {
  display: grid;
  padding-bottom: 16px;
}

.cancellation {
  justify-content: center;
  color: var(--danger);
  font-weight: 700;
}

.hours {
  gap: 8px;
}

.hours p {
  display: flex;
  justify-content: space-between;
}

.hours span span {
  display: block;
  font-variant-numeric: tabular-nums;
}

.hours [aria-current] {
  color: var(--primary);
  font-weight: 700;
}

/* The booking form */
.chip {
  display: grid;
  place-content: center;
  min-height: 44px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--title);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.3;
  text-align: center;
  text-decoration: none;
}

.chip[aria-current='true'],
input:checked + .chip {
  border-color: var(--title);
  background: var(--title);
  color: var(--surface);
}

.barbers {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding-bottom: 16px;
}

.barbers .chip {
  padding-inline: 16px;
  border-radius: 22px;
}

.week {
  display: flex;
  align-items: center;
  margin-block: -8px;
}

.week h3 {
  flex: 1;
}

.week a {
  width: 44px;
  font-size: 1.5rem;
  line-height: 44px;
  text-align: center;
  text-decoration: none;
}

.days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 4px;
}

.days .chip {
  min-height: 56px;
  font-size: 0.6875rem;
}

.days b {
  font-size: 1.0625rem;
}

.booking {
  display: grid;
  gap: 12px;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

.times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(72px, 1fr));
  gap: 8px;
  margin-top: 8px;
}

.times label {
  position: relative;
}

.times input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.times input:focus-visible + .chip {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.field input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  margin-top: -6px;
  color: var(--danger);
  font-size: 0.8125rem;
}

/* A ticket or a booking */
.pass {
  --tone: var(--primary);
  gap: 4px;
  padding-block: 28px;
  text-align: center;
}

.pass.called {
  --tone: var(--warning);
  background: var(--warning-soft);
}

.pass.in_service,
.pass.booked .status,
.pass.arrived .status {
  --tone: var(--success);
}

.pass.done,
.pass.cancelled,
.pass.no_show {
  --tone: var(--text-secondary);
}

.pass.cancelled strong {
  text-decoration: line-through;
}

.pass strong {
  color: var(--tone);
  font-size: 6.5rem;
  line-height: 1.1;
}

.pass .time {
  font-size: 4rem;
}

.pass .status {
  color: var(--tone);
  font-size: 0.9375rem;
}

.pass p {
  color: var(--text-secondary);
}

.steps {
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;
  margin-top: 20px;
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
  list-style: none;
}

.steps li::before {
  display: block;
  height: 6px;
  margin-bottom: 4px;
  border-radius: 3px;
  background: var(--border);
  content: '';
}

.steps .reached::before {
  background: var(--tone);
}

.steps [aria-current] {
  color: var(--tone);
}

.chairs {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(100px, 1fr));
  gap: 8px;
  padding: 0;
}

.chairs li {
  align-content: start;
  justify-items: center;
  gap: 4px;
  padding: 12px 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
  text-align: center;
}

.chairs b {
  min-width: 46px;
  border-radius: 14px;
  background: var(--success-soft);
  color: var(--success);
  font-size: 1.125rem;
  line-height: 46px;
}
