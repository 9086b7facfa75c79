package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"
)

// Client sends requests as one caller and checks every response against the contract.
type Client struct {
	server *Server
	t      testing.TB
	header http.Header
}

// Guest returns a client without a session.
func (s *Server) Guest() *Client { return &Client{server: s, t: s.t, header: http.Header{}} }

// WithToken returns a copy of c that sends a session token.
func (c *Client) WithToken(token string) *Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// WithHeader returns a copy of c that sends one more header.
func (c *Client) WithHeader(name, value string) *Client {
	copied := c.InTest(c.t)
	copied.header.Set(name, value)
	return copied
}

// InTest returns a copy of c that reports failures to a subtest.
func (c *Client) InTest(t testing.TB) *Client {
	return &Client{server: c.server, t: t, header: c.header.Clone()}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends body as JSON; nil sends none.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends body as JSON; nil sends none.
func (c *Client) Put(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends body as JSON; nil sends none.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	if err != nil {
		c.t.Fatal(err)
	}
	return c.SendBytes(method, path, "application/json", encodedBody)
}

// SendBytes sends body unchanged.
func (c *Client) SendBytes(method, path, contentType string, body []byte) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	if err != nil {
		c.t.Fatal(err)
	}
	request.Header = c.header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	httpResponse, err := c.server.httpClient.Do(request)
	if err != nil {
		c.t.Fatal(err)
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		c.t.Fatal(err)
	}

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: c.t}
	if err := checkContract(request, response); err != nil {
		c.t.Errorf("%s %s breaks the contract: %v", method, path, err)
	}
	return response
}
