import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { getHomeCamera } from '../../utils/mapSearch';

/**
 * Tracks the camera and size of the collector's map. Until the user moves it, the map stays centred
 * on `origin` and frames the nearest results of `search` (see useOrderSearch).
 */
export function useMapViewport({ origin, search, padding }) {
  const windowSize = useWindowDimensions();
  const mapRef = useRef(null);
  const [layout, setLayout] = useState(windowSize);
  const size = { width: layout.width, height: layout.height - padding.top - padding.bottom };
  const homeCamera = getHomeCamera(origin, search.query.data?.pages[0].orders ?? [], size);
  const [initialCamera] = useState(search.movedCamera ?? homeCamera);
  const [camera, setCamera] = useState(initialCamera);
  const isFollowing = search.movedCamera === null;
  const isLoaded = search.query.isSuccess && !search.query.isPlaceholderData;

  function showCamera(nextCamera) {
    setCamera(nextCamera);
    mapRef.current.moveCamera(nextCamera);
  }

  // A refresh of the same search is not a dependency: new orders must not move the map.
  const showHomeCamera = useEffectEvent(() => showCamera(homeCamera));
  useEffect(() => {
    if (isFollowing) showHomeCamera();
  }, [isFollowing, isLoaded, search.parameters, layout.height]);

  function handleCameraChange(nextCamera, { isGesture }) {
    setCamera(nextCamera);
    if (isGesture) search.setMovedCamera(nextCamera);
  }

  function moveCamera(nextCamera) {
    search.setMovedCamera(nextCamera);
    showCamera(nextCamera);
  }

  function recenter() {
    search.returnToOrigin();
    if (isFollowing) showCamera(homeCamera);
  }

  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.height > 0) setLayout(nativeEvent.layout);
  }

  return {
    viewport: { camera, size },
    isFollowing,
    moveCamera,
    recenter,
    handleLayout,
    mapProps: { ref: mapRef, initialCamera, padding, onCameraChange: handleCameraChange },
  };
}
