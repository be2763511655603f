using System.Text.Json;
using System.Text.Json.Serialization;
using StravaRelay;

var builder = WebApplication.CreateBuilder(args);

Settings settings;
try
{
    settings = Settings.Read(builder.Configuration);
}
catch (FormatException error)
{
    Console.Error.WriteLine(error.Message);
    return 1;
}

// The request log would show query strings, and the webhook's verify token comes in one.
builder.Logging.AddFilter("Microsoft.AspNetCore", LogLevel.Warning);
builder.Services.AddSingleton(settings).AddSingleton<StravaOAuth>();
builder.Services.ConfigureHttpJsonOptions(json =>
{
    json.SerializerOptions.PropertyNamingPolicy = JsonNamingPolicy.SnakeCaseLower;
    json.SerializerOptions.DefaultIgnoreCondition = JsonIgnoreCondition.WhenWritingNull;
});
builder.AddLimits(settings);

var app = builder.Build();
app.UseStatusCodePages(page => Errors.For(page.HttpContext.Response.StatusCode).ExecuteAsync(page.HttpContext));
app.UseForwardedHeaders();
app.UseRateLimiter();

var riders = app.MapGroup("").RequireRateLimiting(Limits.Riders);
riders.MapPost("/exchange", async (ExchangeRequest request, StravaOAuth strava) =>
    string.IsNullOrEmpty(request.Code) ? Errors.Missing("code") : await strava.Exchange(request.Code));
riders.MapPost("/refresh", async (RefreshRequest request, StravaOAuth strava) =>
    string.IsNullOrEmpty(request.RefreshToken) ? Errors.Missing("refresh_token") : await strava.Refresh(request.RefreshToken));
riders.MapPost("/revoke", async (RevokeRequest request, StravaOAuth strava) =>
    string.IsNullOrEmpty(request.Token) ? Errors.Missing("token") : await strava.Revoke(request.Token));

var webhook = app.MapGroup("/webhook").RequireRateLimiting(Limits.Webhook);
webhook.MapGet("", Webhook.Verify);
webhook.MapPost("", Webhook.Acknowledge);

app.MapGet("/health", () => Results.NoContent());

app.Run();
return 0;

internal sealed record ExchangeRequest(string? Code);

internal sealed record RefreshRequest(string? RefreshToken);

internal sealed record RevokeRequest(string? Token);
