{{define "head"}}
<meta name="description" content="{{.FormatSummary}}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Weighpoint">
<meta property="og:title" content="{{template "title" .}}">
<meta property="og:description" content="{{.FormatSummary}}">
<meta property="og:url" content="{{.ShareURL}}">
<meta property="og:image" content="{{.ImageURL}}">
<meta name="twitter:card" content="summary_large_image">
<meta name="realtime-topic" content="{{.Topic}}">
<link rel="canonical" href="{{.ShareURL}}">
<link rel="stylesheet" href="/results/static/results.css">
<script src="/results/static/results.js" type="module"></script>
{{end}}

{{define "connection"}}<span class="badge warning connection" role="status">Not live · reconnecting</span>{{end}}

{{define "rules"}}
<h2>How it's scored</h2>
<ul>{{range .}}<li>{{.}}</li>{{end}}</ul>
{{end}}
