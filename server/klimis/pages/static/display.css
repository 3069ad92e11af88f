/* The television page. It is always dark, and scales with the screen so that it never scrolls. */
html {
  font-size: min(2.5vh, 1.6vw);
}

.display {
  --title: #eef0ff;
  --text-secondary: #a5acca;
  --warning: #f7b23f;
  --warning-soft: #3a2b0e;
  display: flex;
  flex-direction: column;
  height: 100vh;
  overflow: hidden;
  background: #10152a;
  font-weight: 700;
  line-height: 1.15;
}

.display header {
  display: flex;
  align-items: center;
  gap: 1rem;
  padding: 1rem 2rem;
  font-size: 1.75rem;
}

.display h1,
.display li span {
  overflow: hidden;
  margin: 0;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.display .logo {
  --size: 3rem;
  margin-block: -0.5rem;
}

.display time {
  flex: none;
  margin-left: auto;
}

.display .notice {
  padding: 0.5rem 2rem;
  border-radius: 0;
  font-size: 1rem;
}

.display main {
  flex: 1;
  grid-template-columns: minmax(0, 4fr) minmax(0, 5fr);
  gap: 1.5rem;
  min-height: 0;
  margin: 0;
  padding: 1.5rem 2rem;
}

.display h2 {
  color: var(--text-secondary);
  font-size: 1.25rem;
}

.display ul {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 0.6rem;
  margin: 0.5rem 0 0.9rem;
  padding: 0;
}

.display li,
.headline {
  display: grid;
  align-content: center;
  border-radius: 1.2rem;
  background: #272e55;
  color: #96a3ff;
  text-align: center;
}

.display li {
  height: 6.2rem;
  padding-inline: 0.5rem;
  font-size: 1.15rem;
}

.display li b {
  font-size: 3.4rem;
}

.single-row li {
  height: 10rem;
  gap: 0.4rem;
}

.single-row li b {
  font-size: 3.9rem;
}

.display .empty {
  grid-column: 1 / -1;
  background: #191f35;
  color: var(--text-secondary);
}

.display .in_service {
  background: #14301f;
  color: #4fd697;
}

.display .called {
  background: var(--warning-soft);
  color: var(--warning);
}

.headline {
  gap: 0.5rem;
  padding: 1rem;
  font-size: 2.6rem;
}

.headline h2 {
  color: inherit;
  font-size: 1.75rem;
}

.headline strong {
  font-size: 12rem;
  line-height: 1;
}

@media (orientation: portrait) {
  html {
    font-size: min(1.5vh, 2.6vw);
  }

  .display main {
    grid-template: 1fr auto / minmax(0, 1fr);
  }
}
