{{define "title"}}{{.Name}} standings{{end}}

{{define "content"}}
<div class="summary">
  <p class="overline">Season standings · {{.Year}}</p>
  <h1>{{.Name}}</h1>
  <p class="status">
    {{if .LiveEventCount}}<span class="badge danger live">Live</span>{{end}}
    {{template "connection"}}
    <span>{{len .Standings.Events}} of {{formatCount .EventCount "event"}}{{with .BestEventCount}} · best {{.}} count{{end}}</span>
  </p>

  {{with .FindLeader}}
  <div class="highlight leader">
    <div>
      <span class="overline">Season leader</span>
      <strong>{{.TeamName}}</strong>
      <p>{{$.DescribeLeader}}</p>
    </div>
    <span class="figure warning">{{.Points}}<small>pts</small></span>
  </div>
  {{end}}
</div>

<div class="card results">
  {{if .Standings.Results}}
  <table>
    <thead>
      <tr><th scope="col" class="place">#</th><th scope="col">Team, points by event</th><th scope="col" class="number">lb</th><th scope="col" class="number">Pts</th></tr>
    </thead>
    <tbody>
      {{- range .Standings.Results}}
      <tr id="row-{{.TeamID}}">
        <td class="place">{{formatPlace .Place .IsTied}}</td>
        <th scope="row">{{.TeamName}}
          <span class="muted details">
            {{- range $index, $score := .Scores}}{{if $index}} · {{end}}
              {{- if .IsDropped}}<s title="Dropped">{{.Points}}</s>{{else if .Points}}{{.Points}}{{else}}–{{end}}
            {{- end}}
            {{- with .Adjustment}} <span class="adjustment">{{printf "%+d" .Points}} {{.Reason}}</span>{{end -}}
          </span>
        </th>
        <td class="number">{{formatPounds .TotalLb}}</td>
        <td class="number primary">{{.Points}}</td>
      </tr>
      {{- end}}
    </tbody>
  </table>
  {{else}}
  <p class="empty">Standings appear with the first weigh-in.</p>
  {{end}}
</div>

<div class="notes">
  <nav class="actions" aria-label="More">
    <a href="?tv">TV view</a>
    <a href="/series/{{.ID}}/standings.csv">Download CSV</a>
  </nav>
  {{with .Standings.Events}}
  <h2>Events</h2>
  <ol class="events">
    {{range .}}<li><a href="/scoreboards/{{.ID}}">{{.Name}} <span class="muted">{{if eq .Status "live"}}Live{{else}}{{.Date.Format "Jan 2"}}{{end}}</span></a></li>{{end}}
  </ol>
  {{end}}
  {{template "rules" .RuleSentences}}
  <p class="muted">Hosted by {{.HostName}}</p>
</div>
{{end}}
