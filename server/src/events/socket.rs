//! The only module that uses actix-web-actors, which is deprecated in favour of actix-ws.

use std::time::{Duration, Instant};

use actix::{Actor, ActorContext, ActorFutureExt, AsyncContext, StreamHandler, WrapFuture};
use actix_web::web::{Data, Payload};
use actix_web::{HttpRequest, HttpResponse, get};
use actix_web_actors::ws::{self, CloseCode, WebsocketContext, WsResponseBuilder};
use futures_util::stream;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::subscription::{EventTopic, Subscription};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Shorter than the 60 s after which proxies commonly close an idle connection.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const PONG_TIMEOUT: Duration = Duration::from_secs(60);
const MAX_FRAME_BYTES: usize = 4096;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscribeMessage {
    access_token: Option<String>,
}

#[derive(Serialize, ToSchema)]
struct EventMessage {
    /// Empty in a heartbeat.
    topics: Vec<EventTopic>,
}

/// Open a WebSocket that names the resources to fetch again
///
/// The client sends one message, `{"accessToken": <token or null>}`. The first answer lists every
/// topic that applies to it. The socket closes with code 1008 when the token or its session is
/// refused, 1012 at shutdown and 1013 when the database is unavailable.
#[utoipa::path(
    tag = "events",
    responses(
        (status = 101, description = "Each text frame is one message", body = EventMessage),
        (status = 400, description = "The request is not a WebSocket handshake"),
    )
)]
#[get("/events")]
pub async fn open_event_socket(
    state: Data<AppState>,
    request: HttpRequest,
    payload: Payload,
) -> ApiResult<HttpResponse> {
    let socket = EventSocket {
        state,
        is_subscribed: false,
        last_pong_time: Instant::now(),
    };
    WsResponseBuilder::new(socket, &request, payload)
        .frame_size(MAX_FRAME_BYTES)
        .start()
        .map_err(|error| ApiError::BadRequest(error.to_string()))
}

struct EventSocket {
    state: Data<AppState>,
    is_subscribed: bool,
    last_pong_time: Instant,
}

type SocketContext = WebsocketContext<EventSocket>;

impl EventSocket {
    fn start_subscription(&mut self, text: &str, context: &mut SocketContext) {
        let Ok(message) = serde_json::from_str::<SubscribeMessage>(text) else {
            return close_socket(context, CloseCode::Invalid);
        };
        match Subscription::new(self.state.clone(), message.access_token.as_deref()) {
            Ok(subscription) => {
                self.is_subscribed = true;
                context.add_stream(stream::unfold(subscription, async |mut subscription| {
                    Some((subscription.receive_topics().await, subscription))
                }));
            }
            Err(error) => close_after_error(context, &error),
        }
    }

    fn send_heartbeat(&mut self, context: &mut SocketContext) {
        if !self.is_subscribed || self.last_pong_time.elapsed() > PONG_TIMEOUT {
            return close_socket(context, CloseCode::Away);
        }
        context.ping(b"");
        // The WebSocket API hides pings from the client, which also has to detect a dead link.
        send_topics(context, Vec::new());
    }
}

impl Actor for EventSocket {
    type Context = SocketContext;

    fn started(&mut self, context: &mut SocketContext) {
        context.run_interval(HEARTBEAT_INTERVAL, Self::send_heartbeat);
        // An open socket would hold a graceful shutdown until its timeout.
        let shutdown = self.state.shutdown.clone().cancelled_owned();
        context.spawn(
            shutdown
                .into_actor(self)
                .map(|(), _, context| close_socket(context, CloseCode::Restart)),
        );
    }
}

impl StreamHandler<Result<ws::Message, ws::ProtocolError>> for EventSocket {
    fn handle(
        &mut self,
        message: Result<ws::Message, ws::ProtocolError>,
        context: &mut SocketContext,
    ) {
        match message {
            Ok(ws::Message::Text(text)) if !self.is_subscribed => {
                self.start_subscription(&text, context);
            }
            Ok(ws::Message::Ping(payload)) => context.pong(&payload),
            Ok(ws::Message::Pong(_)) => self.last_pong_time = Instant::now(),
            Ok(ws::Message::Close(_)) => close_socket(context, CloseCode::Normal),
            Ok(_) | Err(_) => close_socket(context, CloseCode::Protocol),
        }
    }
}

impl StreamHandler<ApiResult<Vec<EventTopic>>> for EventSocket {
    fn handle(&mut self, result: ApiResult<Vec<EventTopic>>, context: &mut SocketContext) {
        match result {
            Ok(topics) => send_topics(context, topics),
            Err(error) => close_after_error(context, &error),
        }
    }
}

fn send_topics(context: &mut SocketContext, topics: Vec<EventTopic>) {
    let message = EventMessage { topics };
    context.text(serde_json::to_string(&message).expect("EventMessage serialises to JSON"));
}

fn close_after_error(context: &mut SocketContext, error: &ApiError) {
    if matches!(error, ApiError::Unauthorized | ApiError::AccountDeleted) {
        // Fetching the profile makes the client renew its token, or learn why it cannot.
        send_topics(context, vec![EventTopic::Profile]);
        close_socket(context, CloseCode::Policy);
    } else {
        close_socket(context, CloseCode::Again);
    }
}

fn close_socket(context: &mut SocketContext, code: CloseCode) {
    context.close(Some(code.into()));
    context.stop();
}
