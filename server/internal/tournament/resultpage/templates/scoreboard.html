{{define "title"}}{{.Name}}{{end}}

{{define "content"}}
{{- $board := .Scoreboard}}
<div class="summary">
  {{with .SeriesName}}<p class="overline">{{.}}</p>{{end}}
  <h1>{{.Name}}</h1>
  <p>{{.Water.Name}}, {{.Water.State}} · {{.Date.Format "Mon, Jan 2, 2006"}}</p>
  <p class="status">
    {{if eq $board.Status "live"}}<span class="badge danger live">Live</span>
    {{else if eq $board.Status "final"}}<span class="badge primary">Final</span>
    {{else}}<span class="badge info">Upcoming</span>{{end}}
    {{template "connection"}}
    <span>{{if eq $board.Status "live"}}{{$board.WeighedCount}} of {{len $board.Results}} weighed in{{else}}{{formatCount .EntrantCount "team"}}{{end}}</span>
  </p>

  {{with .GetPodium}}
  <ol class="podium" aria-label="Leaders">
    {{range .}}
    <li class="place-{{.Place}}">
      <span class="podium-place">{{formatPlace .Place .IsTied}}</span>
      <strong>{{.TeamName}}</strong>
      <span class="figure">{{formatPounds .TotalLb}}<small>lb</small></span>
      <span class="muted">{{if .IsGuest}}Guest{{else}}{{.Points}} pts{{end}}</span>
    </li>
    {{end}}
  </ol>
  {{end}}

  {{with $board.BigFish}}
  <div class="highlight">
    <div>
      <strong>Big fish</strong>
      <p>{{.TeamName}}{{if .BonusPoints}} · +{{formatCount .BonusPoints "point"}}{{end}}</p>
    </div>
    <span class="figure warning">{{formatPounds .WeightLb}}<small>lb</small></span>
  </div>
  {{end}}
</div>

<div class="card results">
  {{if $board.Results}}
  <table>
    <thead>
      <tr><th scope="col" class="place">#</th><th scope="col">Team</th><th scope="col" class="number">lb</th><th scope="col" class="number">Pts</th></tr>
    </thead>
    <tbody>
      {{- range $board.Results}}
      {{- $isPending := eq .Status "pending"}}
      {{- $isWaiting := and $isPending (ne $board.Status "final")}}
      <tr id="row-{{.EntrantID}}">
        <td class="place">{{if $isWaiting}}–{{else}}{{formatPlace .Place .IsTied}}{{end}}</td>
        <th scope="row">{{.TeamName}}{{if .IsGuest}} <span class="badge info">Guest</span>{{end}}
          {{- if ne $board.Status "upcoming"}} <span class="muted details">{{describeResult .}}</span>{{end}}</th>
        <td class="number">{{if .TotalLb}}{{formatPounds .TotalLb}}{{else}}–{{end}}</td>
        <td class="number primary">{{if $isWaiting}}–{{else}}{{.Points}}{{end}}</td>
      </tr>
      {{- end}}
    </tbody>
  </table>
  {{else}}
  <p class="empty">{{if eq $board.Status "final"}}This tournament closed without results.{{else}}No teams yet. They appear here as they enter.{{end}}</p>
  {{end}}
</div>

<div class="notes">
  <nav class="actions" aria-label="More">
    {{with .SeriesID}}<a href="/standings/{{.}}">Season standings</a>{{end}}
    <a href="?tv">TV view</a>
    <a href="/tournaments/{{.ID}}/results.csv">Download CSV</a>
  </nav>
  {{template "rules" .RuleSentences}}
  {{with .RulesText}}<h2>From the host</h2><p class="rules-text">{{.}}</p>{{end}}
  <p class="muted">Hosted by {{.HostName}}</p>
</div>
{{end}}
