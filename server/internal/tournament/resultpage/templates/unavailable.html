{{define "title"}}Results unavailable{{end}}

{{define "head"}}<meta name="robots" content="noindex">{{end}}

{{define "content"}}
<section class="hero">
  <img src="/static/mark.svg" alt="" width="66" height="84">
  <h1>These results aren't available</h1>
  <p>{{.}}</p>
</section>
{{end}}
