:root {
  --silver: #c3d0dc;
  --bronze: #e59b63;
}
.summary p {
  margin: 0;
  overflow-wrap: anywhere;
}
.summary h1 {
  margin: 0.25rem 0;
}
.summary .status {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.75rem;
  margin: 0.75rem 0 1rem;
}
.badge {
  padding: 0.15rem 0.65rem;
}
.live::before {
  content: '● ';
}
.connection,
.disconnected .live {
  display: none;
}
.disconnected .connection {
  display: inline-block;
}
.figure {
  font-size: 1.375rem;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  line-height: 1.2;
  white-space: nowrap;
}
.figure small {
  margin-left: 0.15em;
  color: var(--text-secondary);
  font-size: 0.55em;
  font-weight: 500;
}

.podium {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  align-items: end;
  gap: 0.5rem;
  margin: 0;
  padding: 0;
  list-style: none;
}
.podium li {
  --medal: var(--bronze);
  display: flex;
  flex-direction: column;
  grid-row: 1;
  align-items: center;
  padding: 0.75rem 0.25rem;
  border: 1px solid color-mix(in srgb, var(--medal) 40%, transparent);
  border-radius: 1.25rem;
  background: linear-gradient(color-mix(in srgb, var(--medal) 16%, var(--surface)), var(--surface));
  text-align: center;
}
.podium li:nth-child(1) {
  grid-column: 2;
  padding-top: 2rem;
}
.podium li:nth-child(2) {
  grid-column: 1;
}
.podium li.place-1 {
  --medal: var(--warning);
}
.podium li.place-2 {
  --medal: var(--silver);
}
.podium strong {
  font-size: 0.875rem;
  line-height: 1.25;
  overflow-wrap: anywhere;
}
.podium-place {
  color: var(--medal);
  font-size: 1.375rem;
  font-weight: 800;
}

.highlight {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  margin-top: 0.75rem;
  padding: 0.875rem 1rem;
  border: 1px solid color-mix(in srgb, var(--warning) 35%, transparent);
  border-radius: 1.25rem;
  background: var(--surface);
}
.highlight strong {
  display: block;
  overflow-wrap: anywhere;
}
.highlight p {
  font-size: 0.875rem;
}
.leader {
  background: linear-gradient(135deg, color-mix(in srgb, var(--warning) 14%, var(--surface)), var(--surface));
}
.leader .overline {
  color: var(--text-secondary);
}
.leader strong {
  font-size: 1.25rem;
}
.leader .figure {
  font-size: 2.25rem;
}

.results {
  margin: 0.75rem 0;
  overflow-y: hidden;
  border-radius: 1.25rem;
}
.results th,
.results td {
  padding: 0.6rem 0.5rem;
}
.results thead th {
  font-weight: 500;
  letter-spacing: 0;
  text-transform: none;
}
.results tbody tr {
  background: var(--surface);
  font-weight: 700;
}
.results tbody th {
  width: 100%;
  font-weight: 600;
  line-height: 1.35;
  overflow-wrap: anywhere;
}
.results tr > :last-child {
  padding-right: 1rem;
}
.results .place {
  padding-left: 1rem;
  color: var(--text-secondary);
  text-align: center;
}
.details {
  display: block;
  font-weight: 400;
}
.adjustment {
  display: inline-block;
  color: var(--info);
}
.empty {
  margin: 0;
  padding: 3rem 1rem;
  text-align: center;
}

.notes h2 {
  margin-top: 1.5rem;
}
.notes ul {
  padding-left: 1.25rem;
}
.notes li,
.rules-text {
  font-size: 0.9375rem;
  overflow-wrap: anywhere;
}
.rules-text {
  white-space: pre-line;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.actions a {
  flex: auto;
  padding: 0.75rem;
  border-radius: 1rem;
  background: var(--surface-raised);
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.actions a:active,
.events a:active {
  opacity: 0.7;
}
.events {
  margin: 0;
  padding-left: 1.5rem;
  color: var(--text-muted);
}
.events a {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 1rem;
  padding: 0.7rem 0;
  text-decoration: none;
}
.events .muted {
  white-space: nowrap;
}

@media (max-width: 359px) {
  :root {
    font-size: 87.5%;
  }
  .details {
    font-size: 0.875rem;
  }
}

@media (max-width: 899px) {
  .actions [href='?tv'] {
    display: none;
  }
}

@media screen and (min-width: 900px) {
  main,
  .site-header {
    max-width: 72rem;
  }
  main {
    display: grid;
    grid-template: 'summary results' auto 'notes results' 1fr / minmax(0, 5fr) minmax(0, 6fr);
    align-items: start;
    gap: 1rem 2rem;
  }
  .summary {
    grid-area: summary;
  }
  .notes {
    grid-area: notes;
  }
  .results {
    grid-area: results;
    margin: 0;
  }

  /* Sized by the screen, to be read from across a parking lot. */
  .tv {
    font-size: 1.75vw;
    scrollbar-width: none;
  }
  .tv main {
    max-width: none;
    padding: 1rem 1.5rem;
  }
  .tv .summary {
    position: sticky;
    top: 3.5rem;
    margin-top: 2.5rem;
  }
  .tv .site-header {
    position: fixed;
    top: 1rem;
    left: 1.5rem;
    gap: 0.5rem;
    padding: 0;
  }
  .tv .site-header img {
    width: auto;
    height: 1.5rem;
  }
  .tv .results th,
  .tv .results td {
    padding-block: 0.4rem;
  }
  .tv .details {
    display: inline;
    margin-left: 0.25rem;
    font-size: 0.7rem;
  }
  .tv .notes,
  .tv .site-footer {
    display: none;
  }
}

@media print {
  :root {
    color-scheme: light;
    font-size: 10pt;
    --surface: #fff;
    --border: #bbb;
    --text-primary: #000;
    --text-secondary: #222;
    --text-muted: #444;
    --primary: #000;
    --info: #000;
    --warning: #000;
    --danger: #000;
  }
  body {
    display: block;
    background: none;
  }
  main,
  .site-header {
    max-width: none;
    padding: 0.25rem 0;
  }
  .podium,
  .actions,
  .site-footer,
  .disconnected .connection {
    display: none;
  }
  .results {
    overflow: visible;
    border: 0;
  }
  .results th,
  .results td {
    padding-block: 0.25rem;
  }
  .results tr,
  .notes ul {
    break-inside: avoid;
  }
  .notes h2 {
    break-after: avoid;
  }
  .events a {
    padding: 0;
  }
  .details {
    display: inline;
    margin-left: 0.5rem;
  }
}
